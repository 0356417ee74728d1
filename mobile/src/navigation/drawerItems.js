import BoardScreen from '../screens/board/BoardScreen';
import CustomersScreen from '../screens/customers/CustomersScreen';
import QuotesScreen from '../screens/quotes/QuotesScreen';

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
];
