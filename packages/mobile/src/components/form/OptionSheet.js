import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { foldText } from '../../utils/text';
import { BottomSheet } from '../BottomSheet';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { Input } from './Input';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 14;

/**
 * @typedef {{value: string | number, label: string, description?: string, icon?: string}} Option
 */

/**
 * Chooses one option in a bottom sheet. A long list gets a search that ignores accents and case.
 * @param {{isVisible: boolean, title: string, options: Option[], value: unknown, onChange: (value: any) => void, onClose: () => void}} props
 */
export function OptionSheet({ isVisible, title, options, value, onChange, onClose }) {
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        icon={option.icon}
        title={option.label}
        subtitle={option.description}
        trailing={isSelected && <Icon name="checkmark-circle" />}
        hasChevron={false}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} isScrollable={!isSearchable}>
      {isSearchable ? (
        <SearchableList options={options} renderOption={renderOption} />
      ) : (
        <Column>{options.map(renderOption)}</Column>
      )}
    </BottomSheet>
  );
}

function SearchableList({ options, renderOption }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const foldedTexts = useMemo(
    () => options.map(({ label, description = '' }) => foldText(`${label} ${description}`)),
    [options],
  );
  const searchWords = foldText(searchText).split(/\W+/);
  const matches = options.filter((_, index) => searchWords.every((word) => foldedTexts[index].includes(word)));

  return (
    <>
      <Input
        label={t('common.search')}
        placeholder={t('common.search')}
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState isCompact icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
        }
      />
    </>
  );
}
