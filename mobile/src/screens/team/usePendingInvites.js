import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchInvites } from '../../actions/teamActions';
import { selectActiveMembers, selectIsOffline } from '../../store/sessionSelectors';

/**
 * Fetches the pending invites on focus, on reconnect and when the members change. Their codes grant access, so they are
 * not stored on the phone. `invites` is null until the first response.
 */
export function usePendingInvites() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const members = useSelector(selectActiveMembers);
  const [result, setResult] = useState({ invites: null, error: null });

  const refreshInvites = useCallback(
    () =>
      dispatch(fetchInvites())
        .then((invites) => setResult({ invites, error: null }))
        .catch((error) => setResult((current) => ({ ...current, error }))),
    [dispatch],
  );

  useEffect(() => {
    if (isFocused && !isOffline) {
      refreshInvites();
    }
  }, [isFocused, isOffline, members, refreshInvites]);

  return { ...result, refreshInvites };
}
