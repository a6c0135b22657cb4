import type { ReactElement } from 'react';
import { FlatList, Platform } from 'react-native';
import type { LoggedSentence } from '@/domain/gnss/nmeaLog';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Row, Text } from '../ui';

export function SentenceList({ sentences }: { sentences: LoggedSentence[] }): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      tabIndex={0}
      testID="sentence-list"
      data={sentences}
      initialNumToRender={30}
      windowSize={3}
      style={styles.list}
      renderItem={({ item: { type, text } }) => (
        <Row align="flex-start" style={[styles.row, type === 'GGA' && styles.epochStart]}>
          <Text variant="caption" color="accent" style={styles.type}>
            {type}
          </Text>
          <Text selectable variant="caption" style={styles.text}>
            {text}
          </Text>
        </Row>
      )}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  list: { flex: 1, borderTopWidth: 1, borderColor: palette.border },
  row: { padding: spacing.xs, borderBottomWidth: 1, borderColor: palette.border },
  epochStart: { backgroundColor: palette.accentSurface },
  type: { minWidth: 32, fontWeight: '700' },
  text: { flex: 1, minWidth: 0, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
