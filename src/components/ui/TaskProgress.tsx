import type { ReactElement } from 'react';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Takes a whole row of its parent. Shows nothing without a `fraction`. */
export function TaskProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number | undefined;
}): ReactElement | null {
  if (fraction === undefined) return null;
  return (
    <Column gap="xs" style={{ width: '100%' }}>
      <Row justify="space-between">
        <Text variant="secondary" color="mutedText">
          {label}
        </Text>
        <Text variant="numeric">{Math.floor(fraction * 100)}%</Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
