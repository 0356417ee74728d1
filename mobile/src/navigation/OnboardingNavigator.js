import { createNativeStackNavigator } from '@react-navigation/native-stack';

import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import { useAccountPolling } from '../screens/account/useAccountPolling';
import CreateCompanyScreen from '../screens/company/CreateCompanyScreen';
import AcceptInviteScreen from '../screens/team/AcceptInviteScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

/** The screens of a user who has no membership. */
export default function OnboardingNavigator() {
  useAccountPolling();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
