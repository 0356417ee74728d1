import { usePermission } from '../../hooks/useCompany';
import BusinessDetailsForm from './BusinessDetailsForm';
import BusinessDetailsSummary from './BusinessDetailsSummary';

export default function BusinessDetailsScreen() {
  return usePermission('manageCompany') ? <BusinessDetailsForm /> : <BusinessDetailsSummary />;
}
