import { useState } from 'react';
import { useSearch } from '../../../../hooks/useSearch';
import { usePeriodSelection } from '../periods/usePeriodSelection';

/** `query` is the filter as the API takes it. */
export function useLedgerFilter() {
  const searchInput = useSearch();
  const periodSelection = usePeriodSelection('all');
  const [category, setCategory] = useState();
  const query = {
    ...periodSelection.period,
    category,
    search: searchInput.search,
  };
  return {
    query,
    isActive: Object.values(query).some(Boolean),
    searchInput,
    periodSelection,
    setCategory,
    clear() {
      searchInput.setText('');
      periodSelection.selectPreset('all');
      setCategory(undefined);
    },
  };
}
