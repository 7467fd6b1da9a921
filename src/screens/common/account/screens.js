import AccountScreen from './AccountScreen';
import CloseAccountScreen from './CloseAccountScreen';

export const accountScreens = {
  Account: AccountScreen,
  CloseAccount: CloseAccountScreen,
};
