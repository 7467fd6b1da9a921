import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { colors } from '../../styles/colors';
import { containsText } from '../../utils/text';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SearchBar from '../SearchBar';
import BottomSheet from './BottomSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function OpenSelectSheet({
  title,
  options,
  selectedValues = [],
  createCustomOption,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const isSearchable =
    options.length > MAX_OPTIONS_WITHOUT_SEARCH || Boolean(createCustomOption);
  const matchingOptions = options.filter(option =>
    containsText([option.label, option.description], search),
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
 * `createCustomOption(searchText)` adds an option for free text.
 */
export default function SelectSheet({ isOpen, ...props }) {
  return isOpen ? <OpenSelectSheet {...props} /> : null;
}
