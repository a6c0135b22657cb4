import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toStakeDesign } from '@/domain/stakeout/stakeoutList';
import { useMapPress } from '@/hooks/map/useMapPress';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { MAX_NAME_LENGTH, type NamedPosition } from '@/types/primitives';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { MapToolPanel } from '../map/MapToolPanel';
import { PointSelectField } from '../points/PointSelectField';
import { ChoiceChips, Row } from '../ui';

const MODES = ['point', 'line'] as const;

interface TargetOption extends NamedPosition {
  id: string;
  design: StakeDesign;
  /** Targets of one group are staked in one session, so that "Next nearest" continues among them. */
  group?: string;
}

function toTargetOption(design: StakeDesign, group?: string): TargetOption {
  return { ...design, id: design.point_id ?? `${group}/${design.name}`, design, group };
}

/** Chooses what to stake: a survey point, a restored corner or a vertex of a drawing, or a line through two. */
export function StakeoutSetupPanel(): ReactElement {
  const { t } = useTranslation('stakeout');
  const { stopTool } = useMapTool();
  const { stakePoints, stakeLine } = useStartStakeout();
  const index = useRestorationIndex();
  const [mode, setMode] = useState<(typeof MODES)[number]>('point');
  const [start, setStart] = useState<TargetOption>();
  const options = useMemo(
    () => [
      ...index.currentJobs.flatMap((job) =>
        index.listDesigns(job).map((design) => toTargetOption(design, job.id)),
      ),
      ...index.records.points.map((point) =>
        toTargetOption(toStakeDesign(point), point.fix === 'manual' ? point.kind : undefined),
      ),
    ],
    [index],
  );

  function chooseTarget(option: TargetOption): void {
    if (mode === 'line') return start ? stakeLine(start.design, option.design) : setStart(option);
    const targets =
      option.group === undefined ? [option] : options.filter(({ group }) => group === option.group);
    stakePoints(
      targets.map(({ design }) => design),
      targets.indexOf(option),
    );
  }

  useMapPress(({ pointId, drawingVertex }) => {
    const option = options.find(({ id }) => id === pointId);
    if (option) chooseTarget(option);
    else if (drawingVertex) {
      const name = drawingVertex.name?.trim().slice(0, MAX_NAME_LENGTH) || t('setup.vertexName');
      chooseTarget(toTargetOption({ ...drawingVertex, name }));
    }
  });

  return (
    <MapToolPanel
      testID="stakeout-setup"
      title={t('title')}
      subtitle={t(`setup.${mode}Hint`)}
      onClose={stopTool}
    >
      <ChoiceChips
        label={t('setup.mode')}
        isLabelHidden
        options={MODES.map((value) => ({ value, label: t(`setup.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />

      {mode === 'point' ? (
        <PointSelectField
          label={t('setup.point')}
          points={options}
          value={undefined}
          onChange={chooseTarget}
        />
      ) : (
        <Row align="flex-start">
          <PointSelectField
            isFlexible
            label={t('setup.start')}
            points={start && !options.some(({ id }) => id === start.id) ? [start, ...options] : options}
            value={start?.id}
            onChange={setStart}
          />
          <PointSelectField
            isFlexible
            isDisabled={!start}
            label={t('setup.end')}
            points={options}
            value={undefined}
            onChange={chooseTarget}
          />
        </Row>
      )}
    </MapToolPanel>
  );
}
