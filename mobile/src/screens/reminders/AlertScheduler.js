import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { reconcileAlerts, refreshOtherCompanyAlerts, selectLoadedCompanyId } from '../../actions/alertActions';
import { useNow } from '../../hooks/useNow';
import { selectPendingReminders } from '../../store/reminderSelectors';

/** Updates the scheduled alerts at launch, on foreground, and when the reminders or the session change. */
export default function AlertScheduler() {
  const dispatch = useDispatch();
  const session = useSelector((state) => state.session);
  const loadedCompanyId = useSelector(selectLoadedCompanyId);
  const reminders = useSelector(selectPendingReminders);
  const now = useNow();

  useEffect(() => {
    if (!session.isRestored) {
      return undefined;
    }
    const updateAlerts = () => dispatch(reconcileAlerts());
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && updateAlerts());
    updateAlerts();
    return () => subscription.remove();
  }, [dispatch, session, loadedCompanyId, reminders]);

  // `now` changes each minute and on foreground.
  useEffect(() => {
    dispatch(refreshOtherCompanyAlerts());
  }, [dispatch, session, now]);

  return null;
}
