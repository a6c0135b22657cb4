import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  isNumeric?: boolean;
  testID?: string;
}

/** A label in up to one third of the row, and its selectable value. */
export function DetailRow({ label, value, isNumeric, testID }: DetailRowProps): ReactElement {
  return (
    <Row align="flex-start">
      <Text variant="secondary" color="mutedText" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value} testID={testID}>
        {typeof value === 'object' ? (
          value
        ) : (
          <Text selectable variant={isNumeric ? 'numeric' : 'body'}>
            {value}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, maxWidth: 160, paddingTop: 2 },
  value: { flex: 2 },
});
