import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/lists/ListRow';

export default function ExportRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tray-arrow-down"
      title="Export data"
      subtitle="Your records, as spreadsheets"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
