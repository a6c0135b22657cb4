import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { EmptyState, IconButton, Row, Text } from '../ui';
import { PointDetails } from './PointDetails';
import { PointSelectionActions } from './PointSelectionActions';
import { ShowOnMapButton } from './ShowOnMapButton';

/** Beside the point table on a tablet or PC. On a phone it is below the table, while points are ticked. */
export function PointSelectionPanel({
  points,
  onClear,
}: {
  points: SurveyPoint[];
  onClear: () => void;
}): ReactElement | null {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  const hasDetails = points.length === 1 && !isPhone;
  if (points.length === 0) {
    return isPhone ? null : (
      <View style={styles.side}>
        <EmptyState
          icon="touch-app"
          title={t('table.selectionHint')}
          message={t('table.selectionHintMessage')}
        />
      </View>
    );
  }
  return (
    <View style={isPhone ? styles.bottom : styles.side}>
      <Row gap="none" style={styles.header}>
        <Text role="heading" aria-level={2} variant={hasDetails ? 'title' : 'heading'} style={styles.title}>
          {hasDetails ? points[0].name : t('table.selectedCount', { total: points.length })}
        </Text>
        <ShowOnMapButton points={points} />
        <IconButton icon="close" label={t('table.clearSelection')} onPress={onClear} />
      </Row>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {hasDetails ? <PointDetails point={points[0]} /> : <PointSelectionActions points={points} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  side: { width: 368, borderLeftWidth: 1, borderColor: palette.border },
  bottom: { maxHeight: '50%', borderTopWidth: 2, borderColor: palette.primary },
  header: { padding: spacing.xs, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
