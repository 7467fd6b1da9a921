import { LEDGER_CATEGORIES } from '@marsa/domain/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SearchBar from '../../../../components/SearchBar';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useSheet } from '../../../../hooks/useSheet';
import { spacing } from '../../../../styles/spacing';
import { CATEGORY_ICONS } from '../categories';
import PeriodSheet from '../periods/PeriodSheet';
import { usePeriodText } from '../periods/usePeriodText';
import FilterChip from './FilterChip';

export default function LedgerFilters({ filter }) {
  const { t } = useTranslation();
  const getPeriodText = usePeriodText();
  const periodSheet = useSheet();
  const categorySheet = useSheet();
  const { searchInput, periodSelection } = filter;
  const { period } = periodSelection;
  const { category } = filter.query;
  const getCategoryText = value => t(`books.categoryFilters.${value ?? 'all'}`);

  function selectCategory(value) {
    filter.setCategory(value);
    categorySheet.close();
  }

  return (
    <View style={styles.filters}>
      <SearchBar
        label={t('books.search')}
        value={searchInput.text}
        onChangeText={searchInput.setText}
      />
      <View style={styles.chips}>
        <FilterChip
          label={t('reports.period')}
          text={period ? getPeriodText(period) : t('reports.periods.all')}
          isActive={Boolean(period)}
          onPress={periodSheet.open}
        />
        <FilterChip
          label={t('books.category')}
          text={getCategoryText(category)}
          isActive={Boolean(category)}
          onPress={categorySheet.open}
        />
      </View>
      <PeriodSheet
        hasAllDates
        sheet={periodSheet}
        selection={periodSelection}
      />
      <SelectSheet
        isOpen={categorySheet.isOpen}
        title={t('books.category')}
        options={[undefined, ...LEDGER_CATEGORIES].map(value => ({
          value,
          label: getCategoryText(value),
          icon: CATEGORY_ICONS[value] ?? 'format-list-bulleted',
          tone: 'neutral',
        }))}
        selectedValues={[category]}
        onSelect={selectCategory}
        onClose={categorySheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
