import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { filterByText } from '@/domain/text/search';
import type { ChoiceOption } from './ChoiceChips';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MIN_OPTION_COUNT_FOR_SEARCH = 9;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly ChoiceOption<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** One tap selects an option and closes the dialog. */
export function OptionDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false}>
      {options.length >= MIN_OPTION_COUNT_FOR_SEARCH && (
        <SearchField label={t('actions.search')} value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={filterByText(options, query, (option) => `${option.label} ${option.description ?? ''}`)}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text color="mutedText">{t('noMatches')}</Text>}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            description={item.description}
            indicator={item.value === value ? <Icon name="check" color="accent" /> : null}
            onPress={() => {
              onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </Dialog>
  );
}
