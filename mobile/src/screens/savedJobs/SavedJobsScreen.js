import { useSelector } from 'react-redux';

import AddButton from '../../components/AddButton';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import GroupedList from '../../components/lists/GroupedList';
import SearchEmptyState from '../../components/lists/SearchEmptyState';
import SearchView from '../../components/lists/SearchView';
import Screen from '../../components/Screen';
import { usePricing } from '../../hooks/usePricing';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectMatchingJobTemplates } from '../../store/jobTemplateSelectors';
import JobTemplateRow from './JobTemplateRow';

const NO_JOBS = {
  icon: 'bookmark-outline',
  title: 'No saved jobs yet',
  message: 'Save the parts and labor of a common job once, then add it to any order in two taps.',
};

function SavedJobList({ query, onOpen }) {
  const pricing = usePricing();
  const templates = useSelector((state) => selectMatchingJobTemplates(state, query));
  const createAction = { label: 'Create a job', icon: 'plus', onPress: onOpen };

  return (
    <GroupedList
      query={query}
      sections={[
        { key: 'jobs', title: query ? 'Matches' : 'Most used first', count: templates.length, data: templates },
      ]}
      renderRow={(template) => (
        <JobTemplateRow
          template={template}
          pricing={pricing}
          trailing={<Icon name="chevron-right" />}
          onPress={() => onOpen(template.id)}
        />
      )}
      emptyState={
        query ? <SearchEmptyState action={createAction} /> : <EmptyState {...NO_JOBS} action={createAction} />
      }
    />
  );
}

export default function SavedJobsScreen({ navigation }) {
  const [handleOpen] = useWriteAction((templateId) => navigation.navigate('SavedJobForm', { templateId }));
  return (
    <Screen title="Saved jobs">
      <SearchView
        placeholder="Job, part or labor"
        renderResults={(query) => <SavedJobList query={query} onOpen={handleOpen} />}
      />
      <AddButton label="New saved job" onPress={handleOpen} />
    </Screen>
  );
}
