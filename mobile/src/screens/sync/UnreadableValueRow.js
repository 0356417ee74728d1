import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { discardUnreadableValue } from '../../sync/resolveEntries';
import { DISCARD_PROMPT } from './discardPrompt';
import EntryFrame from './EntryFrame';
import { extractTypedValues } from './entryValues';
import ValueList from './ValueList';

export default function UnreadableValueRow({ value }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const [handleDiscard] = useAction(async () => {
    if (await askConfirmation(DISCARD_PROMPT)) {
      await dispatch(discardUnreadableValue(value));
    }
  });

  return (
    <EntryFrame icon="file-question-outline" title="A change that can’t be read" details="It stays on this phone">
      <Notice icon="alert-circle-outline">
        It’s damaged, or a newer Hoistbook saved it. Update the app to send it, or enter it again and discard this.
      </Notice>
      <ValueList values={extractTypedValues(value.text)} />
      <Button
        variant="link"
        aria-label="Discard: A change that can’t be read"
        style={styles.discard}
        onPress={handleDiscard}
      >
        Discard
      </Button>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  discard: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
