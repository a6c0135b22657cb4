import { useMemo } from 'react';
import { DEFAULT_COORDINATE_SETTINGS } from '@/domain/measurement/reduction';
import type { CoordinateSystem } from '@/types/sync';
import { useRecord } from '../records/useRecords';
import { useOpenSite } from './useOpenSite';

export function useCoordinateSystem(): CoordinateSystem {
  const { id, plane_zone: zone } = useOpenSite().site;
  const { frame } = useRecord('coordinate_settings', id) ?? DEFAULT_COORDINATE_SETTINGS;
  return useMemo(() => ({ zone, frame }), [zone, frame]);
}
