import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { colors } from '../../styles/colors';
import { containsText } from '../../utils/text';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SearchBar from '../SearchBar';
import BottomSheet from './BottomSheet';
import OptionFilter from './OptionFilter';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function matchesFilters({ tags }, filterValues) {
  return (
    !tags ||
    Object.entries(filterValues).every(
      ([name, value]) => value === null || tags[name].includes(value),
    )
  );
}

function OpenSelectSheet({
  title,
  options,
  filters = [],
  selectedValues = [],
  createCustomOption,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filterValues, setFilterValues] = useState({});
  const search = searchText.trim();
  const isSearchable =
    options.length > MAX_OPTIONS_WITHOUT_SEARCH || Boolean(createCustomOption);
  const matchingOptions = options.filter(
    option =>
      containsText([option.label, option.description], search) &&
      matchesFilters(option, filterValues),
  );

  function renderOption({ item: option }) {
    const isSelected = selectedValues.includes(option.value);
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        tone={option.tone}
        trailing={
          isSelected ? <Icon name="check" color={colors.primaryText} /> : null
        }
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <BottomSheet isOpen title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchBar
          isOnSurface
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {filters.length > 0 && (
        <View>
          {filters.map(({ name, ...filter }) => (
            <OptionFilter
              key={name}
              {...filter}
              value={filterValues[name] ?? null}
              onChange={value =>
                setFilterValues({ ...filterValues, [name]: value })
              }
            />
          ))}
        </View>
      )}
      <FlatList
        data={
          search && createCustomOption
            ? [...matchingOptions, createCustomOption(search)]
            : matchingOptions
        }
        keyExtractor={(option, index) => `${option.value}:${index}`}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="magnify"
            tone="neutral"
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
          />
        }
      />
    </BottomSheet>
  );
}

/**
 * Picks one of `options`, each `{ value, label, description?, icon?, tone? }`. A long list is searchable.
 * `createCustomOption(searchText)` adds an option for free text. Each of `filters` is
 * `{ name, label, allLabel, options }` and matches `option.tags[name]`; an option without `tags` always matches.
 */
export default function SelectSheet({ isOpen, ...props }) {
  return isOpen ? <OpenSelectSheet {...props} /> : null;
}
