import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStakeMarkerType } from '@/hooks/stakeout/useRecordStake';
import { MARKER_TYPES } from '@/types/records/surveyPoint';
import { Icon, OptionDialog, Text, Touchable } from '../ui';

/** Chooses the type of marker that the next stakes are recorded with. It needs one line, unlike a SelectField. */
export function MarkerTypeButton(): ReactElement {
  const { t } = useTranslation(['stakeout', 'points']);
  const [markerType, setMarkerType] = useStakeMarkerType();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value: typeof markerType): string =>
    value ? t(`points:markerTypes.${value}`) : t('unspecifiedMarker');
  return (
    <>
      <Touchable
        aria-label={`${t('markerType')}: ${getLabel(markerType)}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text color="accent" numberOfLines={1} style={styles.label}>
          {markerType ? getLabel(markerType) : t('markerType')}
        </Text>
        <Icon name="arrow-drop-down" color="accent" />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={t('markerType')}
          options={[undefined, ...MARKER_TYPES].map((value) => ({ value, label: getLabel(value) }))}
          value={markerType}
          onSelect={setMarkerType}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1, fontWeight: '700' },
});
