import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildGridRows, type GridRow } from '@/domain/photos/photoList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { Photo } from '@/types/records/photo';
import { Button, Row, Text, VirtualList } from '../ui';
import { FilterSummary } from './FilterSummary';
import { PhotoTile } from './PhotoTile';
import { useDayFormatter } from './useDayFormatter';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_TILE_SIZE = 170;
/** Lets the last row scroll clear of the capture button. */
const BOTTOM_PADDING = 96;

interface PhotoGridProps {
  /** Newest first. */
  photos: Photo[];
  /** Undefined outside the selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  onSelect: (photos: Photo[], isSelected: boolean) => void;
}

export function PhotoGrid({ photos, selectedIds, onSelect }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const formatDay = useDayFormatter();
  const [frame, handleLayout] = useMeasuredSize();
  const contentWidth = (frame?.width ?? 0) - 2 * spacing.md;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(contentWidth / PREFERRED_TILE_SIZE));
  const tileSize = Math.floor((contentWidth + spacing.xs) / columnCount) - spacing.xs;
  const rows = useMemo(() => buildGridRows(photos, columnCount), [photos, columnCount]);

  function renderHeading(row: GridRow): ReactElement {
    const isDaySelected = row.photos.every(({ id }) => selectedIds?.has(id));
    return (
      <Row style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label">
          {formatDay(row.day)}
        </Text>
        <Text variant="secondary" color="mutedText" style={styles.flexible}>
          {t('photoCount', { total: row.photos.length })}
        </Text>
        {selectedIds && (
          <Button
            variant="text"
            label={t(isDaySelected ? 'selection.clearDay' : 'selection.selectDay')}
            onPress={() => onSelect(row.photos, !isDaySelected)}
          />
        )}
      </Row>
    );
  }

  function renderTile(photo: Photo): ReactElement {
    const isSelected = selectedIds?.has(photo.id);
    const handlePress = (): void =>
      selectedIds ? onSelect([photo], !isSelected) : navigation.navigate('Photo', { photoId: photo.id });
    return (
      <PhotoTile key={photo.id} photo={photo} size={tileSize} isSelected={isSelected} onPress={handlePress} />
    );
  }

  return (
    <View style={styles.flexible} onLayout={handleLayout} testID="photo-grid">
      {frame && (
        <VirtualList
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          ListHeaderComponent={FilterSummary}
          contentContainerStyle={styles.content}
          renderItem={({ item }) =>
            item.type === 'heading' ? (
              renderHeading(item)
            ) : (
              <Row gap="xs" style={styles.tiles}>
                {item.photos.map(renderTile)}
              </Row>
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { paddingBottom: BOTTOM_PADDING },
  heading: { minHeight: TOUCH_TARGET_SIZE + spacing.xs, paddingHorizontal: spacing.md },
  tiles: { paddingLeft: spacing.md, paddingBottom: spacing.xs },
});
