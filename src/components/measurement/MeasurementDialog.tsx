import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useDiscardConfirmation } from '@/hooks/forms/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import type { MeasurementStep } from '@/services/measurement/MeasurementSession';
import { Button, Dialog, Text } from '../ui';
import { useStepContent } from './useStepContent';

/** One modal window serves all steps, because iOS cannot present a modal while it dismisses another. */
export function MeasurementDialog({ step }: { step: MeasurementStep }): ReactElement {
  const { measurementSession: session } = useServices();
  const { title, message, body, buttons = [] } = useStepContent(step);
  const confirmDiscard = useDiscardConfirmation();
  // A browser can refuse the wake lock, and releasing it then fails too.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function requestClose(): Promise<void> {
    const hasUnsavedEpochs = ['second_set', 'sets_differ', 'save_failed'].includes(step.type);
    if (!hasUnsavedEpochs || (await confirmDiscard())) session.cancelProcedure();
  }

  return (
    <Dialog
      testID="measurement-dialog"
      title={title}
      onClose={requestClose}
      actions={
        buttons.length > 0 && buttons.map((button) => <Button key={button.label} isFlexible {...button} />)
      }
    >
      {message ? <Text>{message}</Text> : null}
      {body}
    </Dialog>
  );
}
