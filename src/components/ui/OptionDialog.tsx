import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform } from 'react-native';
import { filterByText } from '@/domain/text/search';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';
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
  // On a touch screen the keyboard would hide the options.
  const isDesktop = useLayoutSize() === 'desktop' && Platform.OS === 'web';
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false}>
      {options.length >= MIN_OPTION_COUNT_FOR_SEARCH && (
        <SearchField
          label={t('actions.search')}
          value={query}
          onChangeText={setQuery}
          autoFocus={isDesktop}
        />
      )}
      <FlatList
        data={filterByText(options, query, (option) => `${option.label} ${option.description ?? ''}`)}
        keyExtractor={(option) => String(option.value)}
        // The padding keeps a row's focus ring inside the scrolling area.
        style={{ marginHorizontal: -spacing.sm }}
        contentContainerStyle={{ paddingHorizontal: spacing.sm }}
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
