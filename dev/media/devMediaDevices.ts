import type { MediaDevices } from '@/services/media/mediaServices';
import { createDeviceMediaStore } from './deviceMediaStore';

export function createDevMediaDevices(): MediaDevices {
  return { mediaStore: createDeviceMediaStore() };
}
