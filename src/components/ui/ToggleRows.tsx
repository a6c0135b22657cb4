import type { PropsWithChildren, ReactElement } from 'react';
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

function ToggleRow({
  role,
  isChecked,
  onChange,
  isDisabled,
  children,
}: PropsWithChildren<ToggleProps & { role: 'checkbox' | 'switch' }>): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {children}
    </Touchable>
  );
}

export function CheckboxRow(props: ToggleProps): ReactElement {
  const { label, description, isChecked } = props;
  return (
    <ToggleRow role="checkbox" {...props}>
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        color={isChecked ? 'accent' : 'mutedText'}
      />
      <RowText title={label} description={description} />
    </ToggleRow>
  );
}

/** For a setting that takes effect at once. The whole row is the touch target, for use with gloves. */
export function SwitchRow(props: ToggleProps): ReactElement {
  const { label, description, isChecked } = props;
  return (
    <ToggleRow role="switch" {...props}>
      <RowText title={label} description={description} />
      <Icon
        name={isChecked ? 'toggle-on' : 'toggle-off'}
        size={48}
        color={isChecked ? 'accent' : 'inputBorder'}
      />
    </ToggleRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
