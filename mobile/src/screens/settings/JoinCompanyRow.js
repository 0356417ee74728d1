import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/lists/ListRow';

export default function JoinCompanyRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="key-outline"
      title="Join with a code"
      subtitle="If a shop invited you to its team"
      onPress={() => navigation.navigate('AcceptInvite')}
    />
  );
}
