import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { ResolvedFeature } from '@/domain/features/featureGeometry';
import { formatFeatureSize } from '@/domain/features/featureText';
import { computeBounds } from '@/domain/geometry/plane';
import { compareNames } from '@/domain/text/search';
import { useResolvedFeatures } from '@/hooks/features/useResolvedFeatures';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { spacing } from '@/theme/metrics';
import { FEATURE_ICONS } from '../../features/featureIcons';
import { Column, EmptyState, ListRow, Text } from '../../ui';

/** Fills the details panel while nothing is selected: the section's features, which a keyboard can reach here. */
export function SectionOverview(): ReactElement {
  const { t } = useTranslation(['map', 'drawing']);
  const { selectFeature } = useMapSelection();
  const { fitBounds } = useMapCamera();
  const features = useResolvedFeatures();
  const sortedFeatures = useMemo(
    () => [...features].sort((left, right) => compareNames(left.feature.name, right.feature.name)),
    [features],
  );

  function showFeature({ feature, points }: ResolvedFeature): void {
    selectFeature(feature.id);
    fitBounds(computeBounds(points)!);
  }

  return (
    <Column gap="none" isFlexible testID="section-overview">
      <Text role="heading" aria-level={2} variant="heading" style={styles.header}>
        {t('overview.title')}
      </Text>
      <FlatList
        data={sortedFeatures}
        keyExtractor={({ feature }) => feature.id}
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="polyline" title={t('overview.emptyTitle')} message={t('overview.emptyMessage')} />
        }
        renderItem={({ item }) => (
          <ListRow
            icon={FEATURE_ICONS[item.feature.type]}
            title={item.feature.name}
            description={`${t(`drawing:types.${item.feature.type}`)} · ${formatFeatureSize(item)}`}
            onPress={() => showFeature(item)}
          />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md },
  list: { flexGrow: 1, paddingHorizontal: spacing.md },
});
