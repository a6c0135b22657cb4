import { type LayerSettings, layerSettingsPreference } from '@/store/map/mapPreferences';
import { useOpenSite } from '../site/useOpenSite';
import { usePreference } from '../usePreference';

/** The layer panel's choices for one layer of the open site. */
export function useLayerSettings(layerId: string): [LayerSettings, (settings: LayerSettings) => void] {
  const { site } = useOpenSite();
  return usePreference(layerSettingsPreference, `${site.id}/${layerId}`);
}
