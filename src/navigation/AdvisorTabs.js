import AdvisorCalendarScreen from '../screens/advisor/calendar/AdvisorCalendarScreen';
import QueueScreen from '../screens/advisor/queue/QueueScreen';
import AccountScreen from '../screens/common/account/AccountScreen';
import { MESSAGES_TAB } from '../screens/common/support/tabs';
import AppTabs from './AppTabs';

const TABS = [
  {
    name: 'Queue',
    labelKey: 'advisor.queue',
    icon: 'inbox-full-outline',
    component: QueueScreen,
  },
  MESSAGES_TAB,
  {
    name: 'Calendar',
    labelKey: 'slots.calendar',
    icon: 'calendar-outline',
    component: AdvisorCalendarScreen,
  },
  {
    name: 'AdvisorAccount',
    labelKey: 'account.title',
    icon: 'account-outline',
    component: AccountScreen,
  },
];

export default function AdvisorTabs() {
  return <AppTabs tabs={TABS} />;
}
