import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listSides } from '@/domain/features/featureGeometry';
import { formatPosition } from '@/domain/measurement/pointText';
import { resolveStakeDesign } from '@/domain/stakeout/currentDesign';
import { isStakedPoint, toStakeDesign } from '@/domain/stakeout/stakeoutList';
import { useRecordLookup } from '@/hooks/records/useRecords';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Button, Column, DetailRow, OptionDialog, Row } from '../ui';
import { FitWarningChip } from './FitWarningChip';
import { StakeResult } from './StakeResult';

export function PointStakeoutSection({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation('stakeout');
  const { stakePoints } = useStartStakeout();
  const index = useRestorationIndex();
  const design = isStakedPoint(point) ? resolveStakeDesign(point, index) : undefined;
  return (
    <Column gap="sm">
      {design && (
        <DetailRow label={`${t('result.design')} ${design.name}`} value={formatPosition(design)} isNumeric />
      )}
      {design && <StakeResult design={design} stake={point} />}
      <FitWarningChip designs={[toStakeDesign(point)]} />
      <Button
        variant="secondary"
        icon="near-me"
        label={t('stakePoint')}
        onPress={() => stakePoints([toStakeDesign(point)])}
      />
    </Column>
  );
}

export function StakeSelectionButton({ points }: { points: SurveyPoint[] }): ReactElement {
  const { t } = useTranslation('stakeout');
  const { stakePoints } = useStartStakeout();
  return (
    <Button
      isFlexible
      variant="secondary"
      label={t('stakePoints')}
      onPress={() => stakePoints(points.map(toStakeDesign))}
    />
  );
}

export function FeatureStakeoutSection({ feature }: { feature: Feature }): ReactElement | null {
  const { t } = useTranslation('stakeout');
  const { stakePoints, stakeLine } = useStartStakeout();
  const findPoint = useRecordLookup('points');
  const [isChoosingSide, setIsChoosingSide] = useState(false);
  if (feature.type === 'tin') return null;

  const vertices = feature.vertex_ids.flatMap((id) => findPoint(id) ?? []).map(toStakeDesign);
  const sides = listSides(feature.type === 'polygon' ? 'polygon' : 'line', vertices);
  return (
    <Row canWrap>
      <Button
        isFlexible
        variant="secondary"
        label={t('stakeVertices')}
        onPress={() => stakePoints(vertices)}
      />
      <Button
        isFlexible
        variant="secondary"
        label={t('stakeLine')}
        onPress={() => (sides.length === 1 ? stakeLine(...sides[0]) : setIsChoosingSide(true))}
      />
      {isChoosingSide && (
        <OptionDialog
          title={t('stakeLine')}
          options={sides.map(([start, end], index) => ({
            value: index,
            label: `${start.name} → ${end.name}`,
          }))}
          onSelect={(index) => stakeLine(...sides[index])}
          onClose={() => setIsChoosingSide(false)}
        />
      )}
    </Row>
  );
}
