import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { enableAlerts } from '../../actions/alertActions';
import Notice from '../../components/Notice';
import { usePlanBanner } from '../../components/usePlanBanner';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';

/** Links to the system setting that blocks or delays alerts. */
export default function AlertSettingsNotice() {
  const { notifications } = useServices();
  const dispatch = useDispatch();
  const [permission, setPermission] = useState(null);
  const now = useNow();
  const planBanner = usePlanBanner();

  // `now` changes on foreground, which is when the user returns from the settings or the system's prompt.
  useEffect(() => {
    notifications.getPermission().then(setPermission);
  }, [notifications, now]);

  const [handleTurnOn] = useAction(async () => {
    await (permission.canAskAgain ? dispatch(enableAlerts()) : notifications.openSettings());
    setPermission(await notifications.getPermission());
  });
  const [handleOpenAlarmSetting] = useAction(() => notifications.openExactAlarmSetting());

  if (!permission || planBanner) {
    return null;
  }
  if (!permission.granted) {
    return (
      <Notice tone="neutral" icon="bell-off-outline" action={{ label: 'Turn on', onPress: handleTurnOn }}>
        Alerts are off on this phone.
      </Notice>
    );
  }
  if (notifications.hasExactAlarmSetting) {
    return (
      <Notice tone="neutral" icon="alarm" action={{ label: 'Settings', onPress: handleOpenAlarmSetting }}>
        Alerts arriving late? Allow alarms.
      </Notice>
    );
  }
  return null;
}
