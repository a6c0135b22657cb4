import type { MediaDevices } from '@/services/media/mediaServices';

export function createDevMediaDevices(): MediaDevices {
  return {};
}
