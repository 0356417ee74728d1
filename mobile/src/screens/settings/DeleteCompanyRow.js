import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import { useCompany } from '../../hooks/useCompany';
import { selectMemberships } from '../../store/accountSelectors';

/** Renders nothing for a user with one company, which Delete account removes. */
export default function DeleteCompanyRow() {
  const navigation = useNavigation();
  const company = useCompany();
  const hasSeveralCompanies = useSelector(selectMemberships).length > 1;
  return (
    hasSeveralCompanies && (
      <ListRow
        icon="storefront-remove-outline"
        title="Delete this company"
        subtitle={company.name}
        onPress={() => navigation.navigate('DeleteCompany')}
      />
    )
  );
}
