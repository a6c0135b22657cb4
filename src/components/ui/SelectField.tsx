import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '@/theme/metrics';
import type { ChoiceProps } from './ChoiceChips';
import { Field, useInputStyles } from './Field';
import { Icon } from './Icon';
import { OptionDialog } from './OptionDialog';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of many options, chosen in a searchable dialog. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? t('actions.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          styles.frame,
          { paddingLeft: spacing.md, paddingRight: spacing.sm },
          fieldProps.errorMessage ? styles.invalid : null,
        ]}
      >
        <Text color={selectedOption ? 'text' : 'mutedText'} style={{ flex: 1, paddingVertical: spacing.xs }}>
          {valueText}
        </Text>
        <Icon name="arrow-drop-down" />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
