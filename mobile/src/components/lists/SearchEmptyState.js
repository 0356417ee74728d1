import EmptyState from '../EmptyState';
import ListSpinner from './ListSpinner';

const NO_MATCHES = { icon: 'magnify', title: 'No matches', message: 'Check the spelling, or try fewer letters.' };

export const NOT_CACHED = {
  icon: 'cloud-off-outline',
  title: 'None saved on this phone',
  message: 'Connect to look through older orders.',
};

/** An EmptyState that shows "No matches" by default, once the `lookupState` of `useNumberLookup` is complete. */
export default function SearchEmptyState({ lookupState = 'complete', ...props }) {
  if (lookupState === 'loading') {
    return <ListSpinner label="Looking up the number" />;
  }
  return <EmptyState {...NO_MATCHES} {...props} {...(lookupState === 'failed' && NOT_CACHED)} />;
}
