import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayerSettings } from '@/hooks/map/useLayerSettings';
import type { ListedLayer } from '@/hooks/map/useMapHost';
import { CheckboxRow, Column, IconButton, Row, Text } from '../../ui';

const OPACITY_STEP_PERCENT = 20;

function OpacityStepper({ layer: { id, label: name } }: { layer: ListedLayer }): ReactElement {
  const { t } = useTranslation('map');
  const [settings, setSettings] = useLayerSettings(id);
  const percent = Math.round(settings.opacity * 100);
  const changeOpacity = (delta: number): void =>
    setSettings({ ...settings, opacity: (percent + delta) / 100 });
  return (
    <Row gap="none" style={styles.indented}>
      <Column isFlexible>
        <Text variant="secondary" color="mutedText">
          {t('layers.opacity')}
        </Text>
      </Column>
      <IconButton
        icon="remove-circle-outline"
        color="accent"
        label={t('layers.decreaseOpacity', { name })}
        isDisabled={percent <= OPACITY_STEP_PERCENT}
        onPress={() => changeOpacity(-OPACITY_STEP_PERCENT)}
      />
      <Text variant="numeric" style={styles.percent}>
        {percent}%
      </Text>
      <IconButton
        icon="add-circle-outline"
        color="accent"
        label={t('layers.increaseOpacity', { name })}
        isDisabled={percent >= 100}
        onPress={() => changeOpacity(OPACITY_STEP_PERCENT)}
      />
    </Row>
  );
}

interface LayerRowProps {
  layer: ListedLayer;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function LayerRow({ layer, isExpanded, onToggleExpanded }: LayerRowProps): ReactElement {
  const { t, i18n } = useTranslation('map');
  const [settings, setSettings] = useLayerSettings(layer.id);
  const { label, itemCount, drawing, hasOpacity } = layer;
  return (
    <View>
      <Row gap="xs">
        <Column isFlexible>
          <CheckboxRow
            label={label}
            isChecked={!settings.isHidden}
            onChange={(isChecked) => setSettings({ ...settings, isHidden: !isChecked })}
          />
        </Column>
        <Text variant="secondary" color="mutedText">
          {itemCount?.toLocaleString(i18n.language)}
        </Text>
        {drawing && drawing.layers.length > 1 && (
          <IconButton
            icon={isExpanded ? 'expand-less' : 'expand-more'}
            label={t('layers.cadLayers', { name: label })}
            onPress={onToggleExpanded}
          />
        )}
      </Row>
      {hasOpacity && !settings.isHidden && <OpacityStepper layer={layer} />}
    </View>
  );
}

export function CadLayerRow({ layerId, name }: { layerId: string; name: string }): ReactElement {
  const { t } = useTranslation('map');
  const [settings, setSettings] = useLayerSettings(layerId);
  const otherNames = settings.hiddenCadLayers.filter((hiddenName) => hiddenName !== name);
  return (
    <View style={styles.indented}>
      <CheckboxRow
        label={name || t('layers.unnamed')}
        isChecked={!settings.hiddenCadLayers.includes(name)}
        isDisabled={settings.isHidden}
        onChange={(isChecked) =>
          setSettings({ ...settings, hiddenCadLayers: isChecked ? otherNames : [...otherNames, name] })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: 36 },
  percent: { minWidth: 44, textAlign: 'center' },
});
