import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '@/services/camera/CameraDevice';
import { useServices } from '../useServices';

/** Asks for the camera and, without a receiver, for the location. Undefined until the first answer. */
export function useCameraPermission(): CameraPermission | undefined {
  const { camera, location, receiver } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    void camera
      .requestPermission()
      .catch(() => 'denied' as const)
      .then((answer) => {
        setPermission(answer);
        const needsLocation = !receiver.getSolution() && location.permission.getValue() === 'undetermined';
        // Android shows one prompt at a time.
        if (answer === 'granted' && needsLocation) void location.requestPermission();
      });
  }, [camera, location, receiver]);

  // The user may return from the system's settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', async () => {
      if ((await camera.getPermission().catch(() => undefined)) === 'granted') setPermission('granted');
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
