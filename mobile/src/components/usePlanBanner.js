import { useCompany, usePermission } from '../hooks/useCompany';
import { useNow } from '../hooks/useNow';
import { getPlanBanner } from './planBanners';

/** Returns the current `getPlanBanner` result. While there is one, it is a drawer screen's only notice. */
export function usePlanBanner() {
  return getPlanBanner({ company: useCompany(), isOwner: usePermission('managePlan') }, useNow());
}
