import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { listRingSides } from '@/domain/geometry/ring';
import { computeRingArea, formatLegalArea } from '@/domain/parcel/area';
import { computeSideLength } from '@/domain/parcel/lot';
import { buildPlanRings, listPlanOutlines, type Outline, type OutlineDraft } from '@/domain/restoration/plan';
import { formatMeters } from '@/domain/text/numbers';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import type { PlanEditor } from '@/hooks/restoration/usePlanEditor';
import { type NamedPosition, nameSchema } from '@/types/primitives';
import { MAX_RING_COUNT } from '@/types/records/coordinateSet';
import { CornerField } from '../parcel/CornerField';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  FormDialog,
  FormTextField,
  IconButton,
  ListRow,
  PagedRows,
} from '../ui';

const outlineSchema = z.object({ name: nameSchema, pointNames: z.array(z.string()) });

interface OutlineDialogProps {
  outline: OutlineDraft | undefined;
  points: NamedPosition[];
  onSubmit: (outline: OutlineDraft) => void;
  onClose: () => void;
}

function OutlineDialog({ outline, points, onSubmit, onClose }: OutlineDialogProps): ReactElement {
  const { t } = useTranslation('restoration');
  const form = useSchemaForm(outlineSchema, outline ?? { name: '', pointNames: [] });

  function submitValidOutline(values: OutlineDraft): void {
    buildPlanRings(points, [values]);
    onSubmit(values);
  }

  return (
    <FormDialog
      title={t(outline ? 'plan.editOutline' : 'plan.addOutline')}
      form={form}
      onSubmit={submitValidOutline}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t('plan.outlineName')} />
      <CornerField
        control={form.control}
        name="pointNames"
        points={points.map((point) => ({ ...point, id: point.name }))}
      />
    </FormDialog>
  );
}

function formatSideLengths({ vertices }: Outline): string {
  return listRingSides(vertices)
    .map(([from, to]) => `${from.name}–${to.name}\u2003${formatMeters(computeSideLength(from, to))} m`)
    .join('\n');
}

/** Each outline with its area and all its side lengths, including those too short for a label on the sketch. */
export function OutlineCard({
  editor,
  isReadOnly,
}: {
  editor: PlanEditor;
  isReadOnly: boolean;
}): ReactElement {
  const { t } = useTranslation('restoration');
  const { plan, outlines, outlineError, setOutlines } = editor;
  const [editedIndex, setEditedIndex] = useState<number>();
  const validOutlines = listPlanOutlines(plan);
  const replaceOutline = (index: number, ...replacements: OutlineDraft[]): void =>
    setOutlines([...outlines.slice(0, index), ...replacements, ...outlines.slice(index + 1)]);

  function renderOutline({ name, pointNames }: OutlineDraft, index: number): ReactElement {
    const outline = validOutlines.at(index);
    return (
      <ListRow
        key={index}
        title={outline ? `${name}\u2003${formatLegalArea(computeRingArea(outline.vertices))} m²` : name}
        description={outline ? formatSideLengths(outline) : pointNames.join(', ')}
        actions={
          !isReadOnly && (
            <>
              <IconButton
                icon="edit"
                color="mutedText"
                label={`${t('plan.editOutline')}: ${name}`}
                onPress={() => setEditedIndex(index)}
              />
              <IconButton
                icon="delete-outline"
                color="mutedText"
                label={t('plan.removeOutline', { name })}
                onPress={() => replaceOutline(index)}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <Card title={t('plan.outlines')} testID="plan-outlines">
      <ErrorBanner error={outlineError} />
      {outlines.length === 0 && <Banner severity="warning" message={t('plan.noOutline')} />}
      <PagedRows items={outlines} renderRow={renderOutline} />
      {!isReadOnly && (
        <Button
          variant="secondary"
          icon="add"
          label={t('plan.addOutline')}
          isDisabled={outlines.length >= MAX_RING_COUNT}
          onPress={() => setEditedIndex(outlines.length)}
        />
      )}
      {editedIndex !== undefined && (
        <OutlineDialog
          outline={outlines.at(editedIndex)}
          points={plan.points}
          onSubmit={(outline) => replaceOutline(editedIndex, outline)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Card>
  );
}
