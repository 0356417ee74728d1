import { useState } from 'react';
import { useSelector } from 'react-redux';

import AddButton from '../../components/AddButton';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/forms/SearchField';
import Icon from '../../components/Icon';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import SearchEmptyState from '../../components/lists/SearchEmptyState';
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

export default function SavedJobsScreen({ navigation }) {
  const pricing = usePricing();
  const [query, setQuery] = useState('');
  const templates = useSelector((state) => selectMatchingJobTemplates(state, query));
  const [handleOpen] = useWriteAction((templateId) => navigation.navigate('SavedJobForm', { templateId }));
  const createAction = { label: 'Create a job', icon: 'plus', onPress: handleOpen };

  return (
    <Screen title="Saved jobs">
      <ListToolbar>
        <SearchField placeholder="Job, part or labor" value={query} onChangeText={setQuery} />
      </ListToolbar>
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
            onPress={() => handleOpen(template.id)}
          />
        )}
        emptyState={
          query ? <SearchEmptyState action={createAction} /> : <EmptyState {...NO_JOBS} action={createAction} />
        }
      />
      <AddButton label="New saved job" onPress={handleOpen} />
    </Screen>
  );
}
