import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/lists/ListRow';

export default function SavedJobsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bookmark-outline"
      title="Saved jobs"
      subtitle="The work that you price often"
      onPress={() => navigation.navigate('SavedJobs')}
    />
  );
}
