import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import { useCompany } from '../../hooks/useCompany';
import { selectMemberships } from '../../store/accountSelectors';

export default function ExportRow() {
  const navigation = useNavigation();
  const company = useCompany();
  const hasSeveralCompanies = useSelector(selectMemberships).length > 1;
  return (
    <ListRow
      icon="tray-arrow-down"
      title="Export data"
      subtitle={
        hasSeveralCompanies
          ? `${company.name} only. Switch company to export another.`
          : 'Your records, as spreadsheets'
      }
      onPress={() => navigation.navigate('Export')}
    />
  );
}
