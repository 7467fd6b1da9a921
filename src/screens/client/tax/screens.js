import TaxEntriesScreen from './TaxEntriesScreen';
import TaxPeriodScreen from './TaxPeriodScreen';

export const taxScreens = {
  TaxPeriod: TaxPeriodScreen,
  TaxEntries: TaxEntriesScreen,
};
