import { useCompanyToday, usePermission } from '../../hooks/useCompany';
import { getOrderSteps } from './nextStep';

/** Returns `{ nextStep, otherStep }` of `order` for the signed-in user. */
export function useOrderSteps(order) {
  return getOrderSteps(order, { today: useCompanyToday(), canIssueDocuments: usePermission('manageDocuments') });
}
