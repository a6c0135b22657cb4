import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareWithCheckedPoint } from '@/domain/measurement/pointQuality';
import { isReceiverPoint, type Observed } from '@/domain/measurement/pointRevision';
import {
  formatDeviations,
  formatOptionalLength,
  formatPosition,
  formatShift,
} from '@/domain/measurement/pointText';
import { compareSets } from '@/domain/measurement/positionDifference';
import { DEGREE_DECIMAL_COUNT } from '@/domain/text/numbers';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { DifferenceSummary } from '../measurement/DifferenceSummary';
import { DetailRow, Section } from '../ui';

/** Absent when the value is unknown. */
function ValueRow({
  label,
  value,
}: {
  label: string;
  value: string | number | undefined;
}): ReactElement | null {
  return value === undefined ? null : <DetailRow isNumeric label={label} value={value} />;
}

function QualitySection({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation(['points', 'receiver']);
  const { accuracy_basis, scatter_h, scatter_v, satellite_count, hdop, correction_age } = point.quality ?? {};
  const basis = point.observation?.source === 'phone' ? 'phone' : accuracy_basis;
  return (
    <Section title={t('details.quality')}>
      <DetailRow
        label={t('fields.fix')}
        value={[t(`fixes.${point.fix}`), basis && t(`receiver:basis.${basis}`)].filter(Boolean).join(' / ')}
      />
      <ValueRow label={t('details.accuracy')} value={formatDeviations(point.sigma_h, point.sigma_v)} />
      <ValueRow
        label={t('details.scatter')}
        value={scatter_h === undefined ? undefined : formatDeviations(scatter_h, scatter_v)}
      />
      <ValueRow label={t('details.epochs')} value={point.epochs} />
      <ValueRow label={t('details.satellites')} value={satellite_count} />
      <ValueRow label={t('details.hdop')} value={hdop} />
      <ValueRow
        label={t('details.correctionAge')}
        value={correction_age === undefined ? undefined : `${correction_age} s`}
      />
    </Section>
  );
}

function ReductionSection({
  point: { observation, reduction, ell_h },
}: {
  point: Observed<SurveyPoint>;
}): ReactElement {
  const { t } = useTranslation(['points', 'measure', 'coordinates']);
  const correction = reduction.epoch_correction;
  return (
    <Section title={t('details.reduction')}>
      <ValueRow label={t('details.latitude')} value={`${observation.lat.toFixed(DEGREE_DECIMAL_COUNT)}°`} />
      <ValueRow label={t('details.longitude')} value={`${observation.lon.toFixed(DEGREE_DECIMAL_COUNT)}°`} />
      <ValueRow
        label={t('details.antennaEllipsoidalHeight')}
        value={formatOptionalLength(observation.antenna_ell_h)}
      />
      <ValueRow label={t('measure:antenna.label')} value={formatOptionalLength(observation.antenna_height)} />
      <DetailRow label={t('details.epochCorrection')} value={correction?.name ?? t('details.noCorrection')} />
      <ValueRow label={t('coordinates:shift.value')} value={correction && formatShift(correction)} />
      <ValueRow label={t('details.ellipsoidalHeight')} value={formatOptionalLength(ell_h)} />
      <ValueRow label={t('details.geoidHeight')} value={formatOptionalLength(reduction.geoid_height)} />
      <ValueRow
        label={t('coordinates:heights.offset')}
        value={formatOptionalLength(reduction.height_datum_offset)}
      />
    </Section>
  );
}

/** The checks, quality figures and raw observation behind a measured point. */
export function PointEvidence({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation(['points', 'measure']);
  const checkDifference = compareWithCheckedPoint(point);
  return (
    <>
      {checkDifference && (
        <Section title={t('measure:check.result', { name: point.checked_point?.name })}>
          <DifferenceSummary difference={checkDifference} />
        </Section>
      )}
      {point.sets && (
        <Section title={t('details.sets')}>
          <DifferenceSummary difference={compareSets(point.sets)} />
          <ValueRow label={t('details.set', { setNumber: 1 })} value={formatPosition(point.sets.first)} />
          <ValueRow label={t('details.set', { setNumber: 2 })} value={formatPosition(point.sets.second)} />
        </Section>
      )}
      {point.fix !== 'manual' && <QualitySection point={point} />}
      {isReceiverPoint(point) && <ReductionSection point={point} />}
    </>
  );
}
