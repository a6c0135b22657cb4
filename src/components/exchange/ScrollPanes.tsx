import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';

/**
 * Two panes that scroll separately, so that a preview stays in view while its options change. The Page must be
 * scrollable only on a phone, where the panes are stacked.
 */
export function ScrollPanes({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  if (useLayoutSize() === 'phone') {
    return (
      <>
        {left}
        {right}
      </>
    );
  }
  return (
    <View style={styles.row}>
      {[left, right].map((pane, index) => (
        <ScrollView
          key={index}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.pane}
          contentContainerStyle={styles.content}
        >
          {pane}
        </ScrollView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.lg, marginVertical: -spacing.lg },
  pane: { flex: 1 },
  content: { gap: spacing.lg, paddingVertical: spacing.lg },
});
