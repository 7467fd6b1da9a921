import { useFormat } from '../../../../hooks/useFormat';

const MAX_MONTHS_WITHOUT_YEAR = 12;

/** Returns a function that turns a report's `months` into chart groups of the amounts in `fieldNames`. */
export function useMonthGroups() {
  const { formatDate } = useFormat();
  return (months, fieldNames) =>
    months.map(row => ({
      label: formatDate(
        row.month,
        months.length > MAX_MONTHS_WITHOUT_YEAR ? 'MM/YY' : 'MMM',
      ),
      amounts: fieldNames.map(name => row[name]),
    }));
}
