import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMeters, formatSigned, toMillimeters } from '@/domain/text/numbers';
import { buildCorrectionSketch } from '@/domain/tin/correctionSketch';
import { useMemberName } from '@/hooks/directory/useDirectory';
import type { CorrectionEditor } from '@/hooks/tin/useCorrectionEditor';
import type { HeightControl } from '@/types/records/tinCorrection';
import { PlanSketch } from '../sketch/PlanSketch';
import { Banner, Button, Card, Column, ErrorBanner, IconButton, ListRow, Text } from '../ui';
import { ControlDialog } from './ControlDialog';

/** Geoid and benchmark errors are centimetres. A larger offset points to a wrong antenna height or a mistyped digit. */
const MAX_PLAUSIBLE_OFFSET_METERS = 0.3;

export function ControlList({ editor }: { editor: CorrectionEditor }): ReactElement {
  const { t } = useTranslation('tin');
  const getMemberName = useMemberName();
  const { correction, controls, setControls, controlError, rows } = editor;
  const [dialog, setDialog] = useState<{ control?: HeightControl }>();
  const implausibleNames = controls
    .filter(({ offset }) => Math.abs(offset) > MAX_PLAUSIBLE_OFFSET_METERS)
    .map(({ name }) => name);

  function saveControl(control: HeightControl): void {
    const replacedIds = [control.point_id, dialog?.control?.point_id];
    setControls?.([...controls.filter(({ point_id }) => !replacedIds.includes(point_id)), control]);
  }

  return (
    <Card title={t('controls.title')} testID="height-controls">
      <Text variant="secondary" color="mutedText">
        {correction && !setControls
          ? t('controls.ownedByOther', { owner: getMemberName(correction.owner_id) })
          : t('controls.description')}
      </Text>
      {controls.length > 0 && (
        <Column gap="none">
          {controls.map((control) => (
            <ListRow
              key={control.point_id}
              title={control.name}
              description={t('controls.heights', {
                known: formatMeters(control.h),
                measured: formatMeters(control.h - control.offset),
              })}
              indicator={
                <Text variant="numeric">{`${formatSigned(toMillimeters(control.offset), 0)}\u00a0mm`}</Text>
              }
              onPress={setControls && (() => setDialog({ control }))}
              actions={
                setControls && (
                  <IconButton
                    icon="close"
                    color="mutedText"
                    label={t('controls.remove', { name: control.name })}
                    onPress={() => setControls(controls.filter((other) => other !== control))}
                  />
                )
              }
            />
          ))}
        </Column>
      )}
      {controls.length >= 3 && <ErrorBanner error={controlError} />}
      {implausibleNames.length > 0 && (
        <Banner
          severity="warning"
          message={t('controls.implausible', { names: implausibleNames.join(', ') })}
        />
      )}
      {rows.length === 0 && <Banner severity="info" message={t('controls.noMeasuredPoints')} />}
      {setControls && (
        <Button
          variant="secondary"
          icon="add"
          label={t('controls.add')}
          isDisabled={rows.length === 0}
          onPress={() => setDialog({})}
        />
      )}
      {!controlError && (
        <PlanSketch label={t('controls.sketch')} sketch={buildCorrectionSketch(controls, rows)} />
      )}
      {dialog && (
        <ControlDialog control={dialog.control} onSubmit={saveControl} onClose={() => setDialog(undefined)} />
      )}
    </Card>
  );
}
