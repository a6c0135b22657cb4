import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTimeWithSeconds } from '@/domain/text/dates';
import { formatMeters } from '@/domain/text/numbers';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useReductionContext } from '@/hooks/measurement/useReductionContext';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useModuleEntries } from '../modules/AppModule';
import { Column, DetailRow, Row, StatusChip, Text } from '../ui';
import { PointActions } from './PointActions';
import { PointEvidence } from './PointEvidence';
import { PointFixChip } from './PointFixChip';
import { PointWarnings } from './PointWarnings';

interface PointDetailsProps {
  point: SurveyPoint;
  onDeleted?: () => void;
}

/** Who measured what, when and how well. The container supplies the title and the scrolling. */
export function PointDetails({ point, onDeleted }: PointDetailsProps): ReactElement {
  const { t } = useTranslation(['points', 'coordinates']);
  const styles = useStyles();
  const getMemberName = useMemberName();
  const { settings } = useReductionContext();
  const sections = useModuleEntries('pointDetailSections');
  const { marker_type, note, measured_at, observer_id, owner_id } = point;
  return (
    <Column key={point.id} testID="point-details">
      <Row canWrap>
        <Text variant="label">{t(`kinds.${point.kind}`)}</Text>
        <PointFixChip point={point} />
        {settings.frame === 'local' && (
          <StatusChip severity="warning" label={t('coordinates:frames.local')} />
        )}
      </Row>
      <Column gap="none" style={styles.position}>
        {(['x', 'y', 'h'] as const).map((axis) => (
          <Row key={axis} justify="space-between" canWrap>
            <Text variant="secondary" color="mutedText">
              {t(`fields.${axis}`)}
            </Text>
            <Text selectable variant="numeric" testID={`point-${axis}`} style={styles.coordinate}>
              {formatMeters(point[axis])}
            </Text>
          </Row>
        ))}
      </Column>
      <PointWarnings point={point} />
      <Column gap="xs">
        {marker_type && <DetailRow label={t('fields.markerType')} value={t(`markerTypes.${marker_type}`)} />}
        {note ? <DetailRow label={t('fields.note')} value={note} /> : null}
        <DetailRow isNumeric label={t('fields.measuredAt')} value={formatDateTimeWithSeconds(measured_at)} />
        {observer_id ? <DetailRow label={t('fields.observer')} value={getMemberName(observer_id)} /> : null}
        {observer_id !== owner_id && <DetailRow label={t('fields.owner')} value={getMemberName(owner_id)} />}
      </Column>
      <PointActions point={point} onDeleted={onDeleted} />
      {sections.map((DetailSection, index) => (
        <DetailSection key={index} point={point} />
      ))}
      <PointEvidence point={point} />
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  position: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.mutedSurface,
  },
  coordinate: { fontSize: 22, lineHeight: 30 },
}));
