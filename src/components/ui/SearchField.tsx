import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { InputFrame, useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useInputStyles();
  return (
    <InputFrame style={{ paddingLeft: spacing.md }}>
      <Icon name="search" color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.mutedText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('actions.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </InputFrame>
  );
}
