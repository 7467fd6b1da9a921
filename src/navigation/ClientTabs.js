import BooksScreen from '../screens/client/books/BooksScreen';
import HomeScreen from '../screens/client/home/HomeScreen';
import InvoicesScreen from '../screens/client/invoices/InvoicesScreen';
import ServicesScreen from '../screens/client/services/ServicesScreen';
import { SUPPORT_TAB } from '../screens/common/support/tabs';
import AppTabs from './AppTabs';
import CompanyGate from './CompanyGate';

const TABS = [
  {
    name: 'Home',
    labelKey: 'home.title',
    icon: 'home-variant-outline',
    component: HomeScreen,
  },
  {
    name: 'Services',
    labelKey: 'services.title',
    icon: 'briefcase-outline',
    component: ServicesScreen,
  },
  {
    name: 'Invoices',
    labelKey: 'invoices.title',
    icon: 'receipt-text-outline',
    component: InvoicesScreen,
  },
  {
    name: 'Books',
    labelKey: 'books.title',
    icon: 'chart-box-outline',
    component: BooksScreen,
  },
  SUPPORT_TAB,
];

export default function ClientTabs() {
  return (
    <CompanyGate>
      <AppTabs tabs={TABS} />
    </CompanyGate>
  );
}
