import type { settings as japanese } from '../ja/settings';

export const settings: typeof japanese = {
  title: 'Settings',
  description: 'Language, measurement defaults, sign-out',
  account: { organization: 'Organization', email: 'E-mail' },
  language: { title: 'Language', device: 'Same as device' },
  about: {
    title: 'About Kuimori',
    description: 'Version, data credits, licences',
    version: 'Version {{version}}',
    creditsTitle: 'Data credits',
    credits: {
      geoid:
        'Geoid heights: JPGEO2024 by the Geospatial Information Authority of Japan (GSI), CC BY 4.0, converted to another file format.',
      deformation: 'Crustal deformation: GSI parameter files that you import.',
      parcels: 'Parcel backgrounds: Ministry of Justice registry maps and other files that you import.',
      basemap: 'Basemap: © Mapbox, © OpenStreetMap contributors, © Maxar',
    },
    licensesTitle: 'Open-source licences',
  },
};
