import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { captureAppError } from '@/domain/captureAppError';
import { MIN_RELIABLE_CROSSING_ANGLE } from '@/domain/cogo/constructions';
import { getWorstStatus } from '@/domain/restoration/findings';
import { toStakeDesign } from '@/domain/stakeout/stakeoutList';
import { formatFixed, formatMeters, roundToMillimeter } from '@/domain/text/numbers';
import { useMapTool } from '@/hooks/map/useMapTool';
import { MAX_NOTE_LENGTH, type PlanePosition } from '@/types/primitives';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { MapToolPanel } from '../map/MapToolPanel';
import { NewPointDialog } from '../points/NewPointDialog';
import { FitWarningChip } from '../stakeout/FitWarningChip';
import { Banner, Button, Column, ErrorBanner, Form, Text } from '../ui';
import { ConstructionOverlay, type ConstructionOverlayProps } from './ConstructionOverlay';

export interface Construction extends PlanePosition {
  crossingAngle?: number;
  /** How the point was constructed; proposed as its note. */
  note: string;
}

interface ConstructionPanelProps extends PropsWithChildren {
  title: string;
  points: (SurveyPoint | undefined)[];
  /** Returns undefined while the input is incomplete, and throws AppError when it has no solution. */
  constructPoint: () => Construction | undefined;
  getLines: (result: PlanePosition | undefined) => ConstructionOverlayProps['lines'];
}

/** The frame of a tool that computes one point from others: its preview, warnings and saving. */
export function ConstructionPanel({
  title,
  points,
  constructPoint,
  getLines,
  children,
}: ConstructionPanelProps): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'cogo' });
  const { stopTool } = useMapTool();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { value: result, error } = captureAppError(constructPoint);
  const crossingAngle = result?.crossingAngle;
  const designs = points.flatMap((point) => (point ? toStakeDesign(point) : []));
  return (
    <MapToolPanel
      testID="construction-panel"
      title={title}
      subtitle={t('pickHint')}
      canCoverMap
      onClose={stopTool}
      actions={
        <>
          <Column gap="none" isFlexible>
            <Text variant="numeric">X {formatMeters(result?.x)}</Text>
            <Text variant="numeric">Y {formatMeters(result?.y)}</Text>
          </Column>
          <Button label={t('savePoint')} isDisabled={!result} onPress={() => setIsDialogOpen(true)} />
        </>
      }
    >
      <ConstructionOverlay points={points} lines={getLines(result)} result={result} />
      <FitWarningChip designs={designs} />
      <ErrorBanner error={error} />
      {crossingAngle !== undefined && crossingAngle < MIN_RELIABLE_CROSSING_ANGLE && (
        <Banner severity="warning" message={t('weakGeometry', { angle: formatFixed(crossingAngle, 1) })} />
      )}
      <Form onSubmit={() => setIsDialogOpen(true)} isDisabled={!result}>
        {children}
      </Form>
      {isDialogOpen && result && (
        <NewPointDialog
          title={title}
          proposal={{
            x: roundToMillimeter(result.x),
            y: roundToMillimeter(result.y),
            note: result.note.slice(0, MAX_NOTE_LENGTH),
          }}
          derivation={{
            is_computed: true,
            source_points: designs,
            fit_status: getWorstStatus(designs.map(({ fit_status }) => fit_status)),
          }}
          onSaved={stopTool}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </MapToolPanel>
  );
}
