import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { basemapPreference } from '@/store/map/mapPreferences';
import { mapColors } from '@/theme/mapColors';
import type { MapSettings } from '@/types/mapProtocol';
import { useOpenSite } from '../site/useOpenSite';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';

export function useMapSettings(): MapSettings {
  const { t, i18n } = useTranslation('map');
  const { mapboxAccessToken: accessToken } = useServices();
  const zone = useOpenSite().site.plane_zone;
  const [preferredBasemap] = usePreference(basemapPreference);
  const basemap = accessToken ? preferredBasemap : 'grid';
  const isDark = useColorScheme() === 'dark' || basemap === 'satellite';
  const { language } = i18n;
  const title = t('title');
  return useMemo(
    () => ({
      zone,
      basemap,
      accessToken,
      isDark,
      language,
      title,
      colors: isDark ? mapColors.dark : mapColors.light,
    }),
    [zone, basemap, accessToken, isDark, language, title],
  );
}
