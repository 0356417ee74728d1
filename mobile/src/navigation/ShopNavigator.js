import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import DeleteCompanyScreen from '../screens/account/DeleteCompanyScreen';
import BusinessDetailsScreen from '../screens/company/BusinessDetailsScreen';
import CreateCompanyScreen from '../screens/company/CreateCompanyScreen';
import { useLogoPrefetch } from '../screens/company/useLogos';
import CustomerFormScreen from '../screens/customers/CustomerFormScreen';
import CustomerScreen from '../screens/customers/CustomerScreen';
import CustomerVehiclesScreen from '../screens/customers/CustomerVehiclesScreen';
import ExportScreen from '../screens/export/ExportScreen';
import ImportScreen from '../screens/import/ImportScreen';
import MediaViewerScreen from '../screens/media/MediaViewerScreen';
import { useUploadQueue } from '../screens/media/useUploadQueue';
import VideoRecorderScreen from '../screens/media/VideoRecorderScreen';
import NewOrderScreen from '../screens/newOrder/NewOrderScreen';
import IntakeFormScreen from '../screens/orders/IntakeFormScreen';
import OrderHistoryScreen from '../screens/orders/OrderHistoryScreen';
import OrderScreen from '../screens/orders/OrderScreen';
import { useSecondOrderToasts } from '../screens/orders/useSecondOrderToasts';
import { usePurchaseWatcher } from '../screens/plan/usePurchaseWatcher';
import QuoteScreen from '../screens/quotes/QuoteScreen';
import IssueReceiptScreen from '../screens/receipts/IssueReceiptScreen';
import ReceiptScreen from '../screens/receipts/ReceiptScreen';
import LinkedRemindersScreen from '../screens/reminders/LinkedRemindersScreen';
import BalancesScreen from '../screens/reports/BalancesScreen';
import MissingReceiptsScreen from '../screens/reports/MissingReceiptsScreen';
import OpenOrdersScreen from '../screens/reports/OpenOrdersScreen';
import PeriodPaymentsScreen from '../screens/reports/PeriodPaymentsScreen';
import SavedJobFormScreen from '../screens/savedJobs/SavedJobFormScreen';
import SavedJobsScreen from '../screens/savedJobs/SavedJobsScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import { useRejectionToasts } from '../screens/sync/useRejectionToasts';
import AcceptInviteScreen from '../screens/team/AcceptInviteScreen';
import VehicleFormScreen from '../screens/vehicles/VehicleFormScreen';
import VehicleScreen from '../screens/vehicles/VehicleScreen';
import DrawerNavigator from './DrawerNavigator';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

// The back swipe of iOS would compete with the viewer's paging and panning.
const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false };
// Android takes a video's rotation from the display, and iOS from the accelerometer.
const RECORDER_OPTIONS = { ...FULL_SCREEN_OPTIONS, ...Platform.select({ android: { orientation: 'all' } }) };

export default function ShopNavigator() {
  useLogoPrefetch();
  usePurchaseWatcher();
  useRejectionToasts();
  useSecondOrderToasts();
  useUploadQueue();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Drawer" component={DrawerNavigator} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="Balances" component={BalancesScreen} />
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
      <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
      <Stack.Screen name="Customer" component={CustomerScreen} />
      <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
      <Stack.Screen name="CustomerVehicles" component={CustomerVehiclesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeleteCompany" component={DeleteCompanyScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="IntakeForm" component={IntakeFormScreen} />
      <Stack.Screen name="IssueReceipt" component={IssueReceiptScreen} />
      <Stack.Screen name="LinkedReminders" component={LinkedRemindersScreen} />
      <Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="MissingReceipts" component={MissingReceiptsScreen} />
      <Stack.Screen name="NewOrder" component={NewOrderScreen} />
      <Stack.Screen name="OpenOrders" component={OpenOrdersScreen} />
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
      <Stack.Screen name="PeriodPayments" component={PeriodPaymentsScreen} />
      <Stack.Screen name="Quote" component={QuoteScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="SavedJobForm" component={SavedJobFormScreen} />
      <Stack.Screen name="SavedJobs" component={SavedJobsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Vehicle" component={VehicleScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="VideoRecorder" component={VideoRecorderScreen} options={RECORDER_OPTIONS} />
    </Stack.Navigator>
  );
}
