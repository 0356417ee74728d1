import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { COLORS } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { synchronizeRecords } from '../sync/synchronizeRecords';

/** Pull-to-refresh that syncs, and then calls `onRefresh`. On Android a ScrollView passes itself in `props`. */
export default function SyncRefreshControl({ onRefresh, ...props }) {
  const dispatch = useDispatch();
  const [handleRefresh, isRefreshing] = useAction(async () => {
    await dispatch(synchronizeRecords());
    await onRefresh?.();
  });
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[COLORS.primary]}
      tintColor={COLORS.primary}
    />
  );
}
