import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { scanDevices } from '@/services/receiver/scanDevices';
import type { ReceiverDevice } from '@/types/receiverProfile';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

interface DeviceScan {
  /** Undefined before the first scan. */
  devices: ReceiverDevice[] | undefined;
  isScanning: boolean;
  error: unknown;
  startScan: () => void;
  stopScan: () => void;
}

export function useDeviceScan(startsOnMount: boolean): DeviceScan {
  const { receiver } = useServices();
  const [devices, setDevices] = useState<ReceiverDevice[]>();
  const controllerRef = useRef<AbortController>(undefined);
  const scan = useAsyncAction(() => {
    controllerRef.current = new AbortController();
    setDevices([]);
    return scanDevices(receiver.transports, setDevices, controllerRef.current.signal);
  });
  const handleMount = useEffectEvent(() => startsOnMount && scan.run());

  useEffect(() => {
    void handleMount();
    return () => controllerRef.current?.abort();
  }, []);

  return {
    devices,
    isScanning: scan.isBusy,
    error: scan.error,
    startScan: scan.run,
    stopScan: () => controllerRef.current?.abort(),
  };
}
