import { antennaHeightPreference } from '@/store/measurement/measurementPreferences';
import { getPreferenceKey, parsePreference } from '@/store/preferences/preferences';
import { useMember } from '../directory/useDirectory';
import { useOpenSite } from '../site/useOpenSite';
import { usePreference } from '../usePreference';
import { useAppStore } from '../useStore';

interface AntennaHeight {
  antennaHeight: number | undefined;
  setAntennaHeight: (meters: number | undefined) => void;
  /** For a procedure that outlives the render in which it started. */
  getAntennaHeight: () => number | undefined;
}

export function useAntennaHeight(): AntennaHeight {
  const store = useAppStore();
  const scope = `${useMember().id}/${useOpenSite().site.id}`;
  const [antennaHeight, setAntennaHeight] = usePreference(antennaHeightPreference, scope);
  const key = getPreferenceKey(antennaHeightPreference, scope);
  return {
    antennaHeight,
    setAntennaHeight,
    getAntennaHeight: () => parsePreference(antennaHeightPreference, store.getState().preferences[key]),
  };
}
