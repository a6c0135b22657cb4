import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { getDeviceKey, isSameDevice } from '@/domain/gnss/receiverProfiles';
import { useDeviceScan } from '@/hooks/receiver/useDeviceScan';
import type { ReceiverProfiles } from '@/hooks/receiver/useReceiverProfiles';
import { useServices } from '@/hooks/useServices';
import { Button, Card, Column, ListRow, Text } from '../ui';
import { LinkErrorBanner } from './LinkErrorBanner';
import { TcpAddressDialog } from './TcpAddressDialog';

/** Enough of an address to tell two receivers of the same name apart. */
const DEVICE_ID_SUFFIX_LENGTH = 8;

export function AddReceiverCard({ profiles, editProfile }: ReceiverProfiles): ReactElement {
  const { t } = useTranslation('receiver');
  const { transports } = useServices().receiver;
  // A scan slows an open Bluetooth link, so it starts by itself only for the first receiver.
  const { devices, isScanning, error, startScan, stopScan } = useDeviceScan(profiles.length === 0);
  const [isTcpDialogOpen, setIsTcpDialogOpen] = useState(false);
  const newDevices = devices?.filter((device) => !profiles.some((profile) => isSameDevice(profile, device)));
  const hints = [
    newDevices?.length === 0 && !isScanning && !error && t('scan.empty'),
    t('scan.hint'),
    Platform.OS === 'android' && t('scan.pairingHint'),
  ];
  return (
    <Card
      title={t('scan.title')}
      actions={
        <Button
          variant="secondary"
          icon="search"
          label={t(isScanning ? 'scan.searching' : 'scan.search')}
          isBusy={isScanning}
          onPress={startScan}
        />
      }
    >
      <LinkErrorBanner error={error} />
      {devices && (
        <Text variant="secondary" color="mutedText">
          {hints.filter(Boolean).join('\n')}
        </Text>
      )}
      <Column gap="none">
        {newDevices?.map((device) => (
          <ListRow
            key={getDeviceKey(device)}
            icon="bluetooth"
            title={device.name}
            description={`${transports.find(({ id }) => id === device.transport_id)?.label} · ${device.device_id.slice(-DEVICE_ID_SUFFIX_LENGTH)}`}
            onPress={() => {
              stopScan();
              editProfile(device);
            }}
          />
        ))}
        <ListRow icon="wifi" title={t('tcp.add')} onPress={() => setIsTcpDialogOpen(true)} />
      </Column>
      {isTcpDialogOpen && (
        <TcpAddressDialog onSelect={editProfile} onClose={() => setIsTcpDialogOpen(false)} />
      )}
    </Card>
  );
}
