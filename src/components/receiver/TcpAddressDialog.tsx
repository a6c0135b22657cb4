import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { socketAddressInputSchema } from '@/hooks/receiver/receiverInputSchemas';
import { buildTcpDevice } from '@/services/receiver/tcpTransport';
import type { ReceiverDevice } from '@/types/receiverProfile';
import { FormDialog, FormNumberField, FormTextField } from '../ui';

interface TcpAddressDialogProps {
  onSelect: (device: ReceiverDevice) => void;
  onClose: () => void;
}

export function TcpAddressDialog({ onSelect, onClose }: TcpAddressDialogProps): ReactElement {
  const { t } = useTranslation('receiver');
  const form = useSchemaForm(socketAddressInputSchema, { host: '', port: '' });
  return (
    <FormDialog
      title={t('tcp.add')}
      form={form}
      submitLabel={t('tcp.next')}
      onSubmit={(address) => void onSelect(buildTcpDevice(address))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="host"
        label={t('tcp.host')}
        inputMode="url"
        autoCorrect={false}
      />
      <FormNumberField control={form.control} name="port" label={t('tcp.port')} keyboardType="number-pad" />
    </FormDialog>
  );
}
