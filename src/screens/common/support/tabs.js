import MessagesScreen from './MessagesScreen';
import SupportScreen from './SupportScreen';
import UnreadIndicator from './UnreadIndicator';

const COMMON_FIELDS = { icon: 'chat-outline', Indicator: UnreadIndicator };

export const SUPPORT_TAB = {
  ...COMMON_FIELDS,
  name: 'Support',
  labelKey: 'support.title',
  component: SupportScreen,
};

export const MESSAGES_TAB = {
  ...COMMON_FIELDS,
  name: 'Messages',
  labelKey: 'support.messages',
  component: MessagesScreen,
};
