import Notice from '../../components/Notice';
import { useOverlay } from '../../context/OverlayContext';
import { describeProblemRows } from './importDisplay';
import ProblemRowsSheet from './ProblemRowsSheet';

/** The one notice to act on first, if there is any. */
export default function ImportNotice({ flow: { step, summary, errorMessage } }) {
  const openOverlay = useOverlay();
  if (errorMessage) {
    return (
      <Notice tone="danger" icon="alert-circle-outline">
        {errorMessage}
      </Notice>
    );
  }
  if (summary?.needsNameColumn) {
    return <Notice icon="alert-outline">Choose the column that has your customers’ names.</Notice>;
  }
  if (!summary?.problemRows.length) {
    return null;
  }
  const label = summary.problemRows.length === 1 ? 'See it' : 'See them';
  return (
    <Notice icon="alert-outline" action={{ label, onPress: () => openOverlay(ProblemRowsSheet, { summary }) }}>
      {describeProblemRows(summary.problemRows, { isImported: step === 'done' })}
    </Notice>
  );
}
