import { type ComponentProps, type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useStakeMarkerType } from '@/hooks/stakeout/useRecordStake';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { MARKER_TYPES, type MarkerType } from '@/types/records/surveyPoint';
import { Button, Icon, OptionDialog, Row, Text, Touchable } from '../ui';

interface MarkerTypeDialogProps {
  title: string;
  value?: MarkerType;
  onSelect: (markerType: MarkerType | undefined) => void;
  onClose: () => void;
}

export function MarkerTypeDialog(props: MarkerTypeDialogProps): ReactElement {
  const { t } = useTranslation('points');
  const options = [undefined, ...MARKER_TYPES].map((value) => ({
    value,
    label: t(value ? `markerTypes.${value}` : 'fields.noMarker'),
  }));
  return <OptionDialog {...props} options={options} />;
}

/** Chooses the type of marker that the next stakes are recorded with. It needs one line, unlike a SelectField. */
function MarkerTypeButton(): ReactElement {
  const { t } = useTranslation(['stakeout', 'points']);
  const { canEditSection } = useOpenSite();
  const [markerType, setMarkerType] = useStakeMarkerType();
  const [isOpen, setIsOpen] = useState(false);
  const label = markerType && t(`points:markerTypes.${markerType}`);
  return (
    <>
      <Touchable
        aria-label={`${t('markerType')}: ${label ?? t('points:fields.noMarker')}`}
        disabled={!canEditSection}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text color="accent" numberOfLines={1} style={styles.label}>
          {label ?? t('markerType')}
        </Text>
        <Icon name="arrow-drop-down" color="accent" />
      </Touchable>
      {isOpen && (
        <MarkerTypeDialog
          title={t('markerType')}
          value={markerType}
          onSelect={setMarkerType}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function StakeOptionButton(
  props: Pick<ComponentProps<typeof Button>, 'icon' | 'label' | 'isBusy' | 'onPress'>,
): ReactElement {
  const { canEditSection } = useOpenSite();
  return <Button {...props} variant="text" isDisabled={!canEditSection} style={styles.option} />;
}

/** The last row of a stakeout's notes: the marker type, then `children`. */
export function StakeOptions({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="none" justify="space-between" style={styles.row}>
      <MarkerTypeButton />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons have no outline, so their touch targets replace the gaps above and below.
  row: { marginVertical: -spacing.sm },
  option: { minHeight: TOUCH_TARGET_SIZE, gap: spacing.xs, paddingHorizontal: 0 },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1, fontWeight: '700' },
});
