import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmationRequest } from '@/hooks/useNotifications';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ request, onAnswer }: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame
      testID="confirmation-dialog"
      title={request.title}
      onClose={() => onAnswer(false)}
      actions={
        <>
          <Button
            isFlexible
            variant="secondary"
            label={request.cancelLabel ?? t('actions.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            isFlexible
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {request.message ? <Text>{request.message}</Text> : null}
    </DialogFrame>
  );
}
