import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { navigationTheme } from '../constants/theme';
import { OverlayProvider } from '../context/OverlayContext';
import { UpgradeSheetContext } from '../context/UpgradeSheetContext';
import SignInScreen from '../screens/auth/SignInScreen';
import UpgradeSheet from '../screens/plan/UpgradeSheet';
import FirstSyncScreen from '../screens/sync/FirstSyncScreen';
import RestoreScreen from '../screens/sync/RestoreScreen';
import UpdatePrompt from '../screens/sync/UpdatePrompt';
import { useMembershipToasts } from '../screens/team/useMembershipToasts';
import { selectCompanyId, selectRole } from '../store/sessionSelectors';
import { startSyncSchedule } from '../sync/syncSchedule';
import OnboardingNavigator from './OnboardingNavigator';
import ShopNavigator from './ShopNavigator';

const COMPONENTS_BY_STAGE = {
  restoring: RestoreScreen,
  signedOut: SignInScreen,
  onboarding: OnboardingNavigator,
  firstSync: FirstSyncScreen,
  shop: ShopNavigator,
};

function selectStage({ session, cache }) {
  if (!session.isRestored) {
    return 'restoring';
  }
  if (!session.user) {
    return 'signedOut';
  }
  if (!session.companyId) {
    return 'onboarding';
  }
  return cache.firstSyncProgress < 1 ? 'firstSync' : 'shop';
}

export default function RootNavigator() {
  const dispatch = useDispatch();
  const stage = useSelector(selectStage);
  const companyId = useSelector(selectCompanyId);
  const role = useSelector(selectRole);
  const StageComponent = COMPONENTS_BY_STAGE[stage];

  useMembershipToasts();
  useEffect(() => (companyId ? dispatch(startSyncSchedule()) : undefined), [dispatch, companyId]);

  // The key discards the screens and overlays of the previous user, company or role.
  return (
    <NavigationContainer key={`${stage}:${companyId}:${role}`} theme={navigationTheme}>
      <UpgradeSheetContext value={UpgradeSheet}>
        <OverlayProvider>
          <StageComponent />
          <UpdatePrompt />
        </OverlayProvider>
      </UpgradeSheetContext>
    </NavigationContainer>
  );
}
