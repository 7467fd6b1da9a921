import TaxEntriesScreen from './TaxEntriesScreen';
import TaxPeriodScreen from './TaxPeriodScreen';
import TurnoverEntriesScreen from './TurnoverEntriesScreen';

export const taxScreens = {
  TaxPeriod: TaxPeriodScreen,
  TaxEntries: TaxEntriesScreen,
  TurnoverEntries: TurnoverEntriesScreen,
};
