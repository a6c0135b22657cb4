import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { type Severity, SEVERITY_APPEARANCE } from './severity';
import { Row } from './Stack';
import { Text } from './Text';

interface StatusChipProps {
  severity: Severity;
  label: string;
  icon?: IconName;
  testID?: string;
}

export function StatusChip({ severity, label, icon, testID }: StatusChipProps): ReactElement {
  const palette = usePalette();
  const { icon: defaultIcon, content, fill } = SEVERITY_APPEARANCE[severity];
  return (
    // The outer row keeps the chip at its own width inside a column.
    <Row testID={testID}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: palette[fill] }]}>
        <Icon name={icon ?? defaultIcon} size={16} color={content} />
        <Text variant="label" color={content} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.chip },
  label: { flexShrink: 1 },
});
