import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/metrics';
import { Icon } from './Icon';
import { RowText } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  isDisabled,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        color={isChecked ? 'accent' : 'mutedText'}
      />
      <RowText title={label} description={description} />
    </Touchable>
  );
}

/** For a setting that takes effect at once. The whole row is the touch target, for use with gloves. */
export function SwitchRow({
  label,
  description,
  isChecked,
  onChange,
  isDisabled,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowText title={label} description={description} />
      <Icon
        name={isChecked ? 'toggle-on' : 'toggle-off'}
        size={48}
        color={isChecked ? 'accent' : 'inputBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
