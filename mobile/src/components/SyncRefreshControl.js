import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { COLORS } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { synchronize } from '../sync/synchronize';

/** Pull-to-refresh that syncs, and then calls `onRefresh`. On Android a ScrollView passes itself in `props`. */
export default function SyncRefreshControl({ onRefresh, ...props }) {
  const dispatch = useDispatch();
  const [handleRefresh, isRefreshing] = useAction(async () => {
    await dispatch(synchronize());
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
