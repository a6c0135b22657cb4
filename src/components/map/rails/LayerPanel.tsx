import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { ListedLayersContext } from '@/hooks/map/useMapHost';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { basemapPreference, pointLabelPreference } from '@/store/map/mapPreferences';
import { CONTROL_HEIGHT, FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { POINT_LABELS } from '@/types/mapContent';
import { BASEMAPS } from '@/types/mapProtocol';
import { ChoiceChips, Column, Text } from '../../ui';
import { CadLayerRow, LayerRow } from './LayerRows';

function DisplayOptions(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { mapboxAccessToken } = useServices();
  const [pointLabel, setPointLabel] = usePreference(pointLabelPreference);
  const [basemap, setBasemap] = usePreference(basemapPreference);
  return (
    <Column style={styles.options}>
      <ChoiceChips
        label={t('pointLabels.title')}
        options={POINT_LABELS.map((value) => ({ value, label: t(`pointLabels.${value}`) }))}
        value={pointLabel}
        onChange={setPointLabel}
      />
      {mapboxAccessToken ? (
        <ChoiceChips
          label={t('basemap.title')}
          options={BASEMAPS.map((value) => ({ value, label: t(`basemap.${value}`) }))}
          value={basemap}
          onChange={setBasemap}
        />
      ) : null}
    </Column>
  );
}

export function LayerPanel(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const layers = useContext(ListedLayersContext);
  const [expandedId, setExpandedId] = useState<string>();
  const sections = layers.map((layer) => ({
    key: layer.id,
    layer,
    data: layer.id === expandedId ? (layer.drawing?.layers ?? []) : [],
  }));
  return (
    <View style={styles.panel} testID="layer-panel">
      <SectionList
        sections={sections}
        keyExtractor={({ name }) => name}
        initialNumToRender={40}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Text role="heading" aria-level={2} variant="heading">
            {t('layers.title')}
          </Text>
        }
        ListEmptyComponent={
          <Text variant="secondary" color="mutedText">
            {t('layers.empty')}
          </Text>
        }
        renderSectionHeader={({ section: { layer } }) => (
          <LayerRow
            layer={layer}
            isExpanded={layer.id === expandedId}
            onToggleExpanded={() => setExpandedId(layer.id === expandedId ? undefined : layer.id)}
          />
        )}
        renderItem={({ item, section }) => <CadLayerRow layerId={section.layer.id} name={item.name} />}
        ListFooterComponent={<DisplayOptions />}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.sm,
    left: CONTROL_HEIGHT + 2 * spacing.sm,
    width: 288,
    maxHeight: '95%',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: palette.border,
    backgroundColor: palette.background,
    boxShadow: FLOATING_SHADOW,
  },
  content: { padding: spacing.md },
  options: { marginTop: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: palette.border },
}));
