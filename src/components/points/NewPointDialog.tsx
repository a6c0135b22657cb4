import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useNextPoint } from '@/hooks/measurement/useNextPoint';
import { useAddPoint } from '@/hooks/points/useAddPoint';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { PointFormDialog, type PointFormValues } from './PointFormDialog';

interface NewPointDialogProps {
  /** Default: Add point manually. */
  title?: string;
  proposal?: Partial<PointFormValues>;
  /** Of a computed point. */
  derivation?: Pick<SurveyPointFields, 'is_computed' | 'fit_status' | 'source_points'>;
  onSaved?: () => void;
  onClose: () => void;
}

/** Adds a typed or computed point to the selected section, and brings it into the map's view. */
export function NewPointDialog({
  title,
  proposal,
  derivation,
  onSaved,
  onClose,
}: NewPointDialogProps): ReactElement {
  const { t } = useTranslation('points');
  const [{ name }] = useNextPoint();
  const { centerOn } = useMapCamera();
  const addPoint = useAddPoint();

  async function savePoint(values: PointFormValues): Promise<void> {
    await addPoint({ ...values, ...buildManualPointFields(values, values.kind, Date.now()), ...derivation });
    centerOn(values);
    onSaved?.();
  }

  return (
    <PointFormDialog
      title={title ?? t('addManually')}
      point={{ name, kind: 'boundary', ...proposal }}
      onSubmit={savePoint}
      onClose={onClose}
    />
  );
}

export const MANUAL_POINT_TOOL_ID = 'manual-point';

export function ManualPointTool(): ReactElement {
  return <NewPointDialog onClose={useMapTool().stopTool} />;
}
