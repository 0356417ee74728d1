import BoardScreen from '../screens/board/BoardScreen';
import CustomersScreen from '../screens/customers/CustomersScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import PlanScreen from '../screens/plan/PlanScreen';
import QuotesScreen from '../screens/quotes/QuotesScreen';
import RemindersScreen from '../screens/reminders/RemindersScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TeamScreen from '../screens/team/TeamScreen';

export const DRAWER_ITEMS = [
  {
    name: 'Board',
    label: 'Shop board',
    icon: 'view-dashboard-outline',
    permission: 'viewShop',
    component: BoardScreen,
  },
  {
    name: 'Customers',
    label: 'Customers',
    icon: 'account-multiple-outline',
    permission: 'viewShop',
    component: CustomersScreen,
  },
  {
    name: 'Quotes',
    label: 'Quotes',
    icon: 'file-document-outline',
    permission: 'manageDocuments',
    component: QuotesScreen,
  },
  {
    name: 'History',
    label: 'History',
    icon: 'history',
    permission: 'viewReports',
    component: HistoryScreen,
  },
  {
    name: 'Reports',
    label: 'Reports',
    icon: 'chart-donut',
    permission: 'viewReports',
    component: ReportsScreen,
  },
  {
    name: 'Reminders',
    label: 'Reminders',
    icon: 'bell-outline',
    permission: 'manageReminders',
    component: RemindersScreen,
  },
  {
    name: 'Team',
    label: 'Team',
    icon: 'account-hard-hat-outline',
    permission: 'manageTeam',
    component: TeamScreen,
  },
  {
    name: 'Plan',
    label: 'Plan',
    icon: 'credit-card-outline',
    permission: 'managePlan',
    component: PlanScreen,
  },
  {
    name: 'Settings',
    label: 'Settings',
    icon: 'cog-outline',
    permission: 'viewShop',
    component: SettingsScreen,
  },
];
