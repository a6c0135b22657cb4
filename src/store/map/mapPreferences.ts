import { z } from 'zod';
import { type FeatureDraft, featureDraftSchema } from '@/types/featureDraft';
import { POINT_LABELS, type PointLabel } from '@/types/mapContent';
import { type Basemap, BASEMAPS } from '@/types/mapProtocol';
import type { Preference } from '../preferences/preferences';

const layerSettingsSchema = z.object({
  isHidden: z.boolean(),
  opacity: z.number().min(0).max(1),
  hiddenCadLayers: z.array(z.string()),
});
export type LayerSettings = z.infer<typeof layerSettingsSchema>;

export const layerSettingsPreference: Preference<LayerSettings> = {
  key: 'mapLayer',
  schema: layerSettingsSchema,
  defaultValue: { isHidden: false, opacity: 1, hiddenCadLayers: [] },
};

export const basemapPreference: Preference<Basemap> = {
  key: 'basemap',
  schema: z.enum(BASEMAPS),
  defaultValue: 'streets',
};

export const pointTablePreference: Preference<boolean> = {
  key: 'mapPointTable',
  schema: z.boolean(),
  defaultValue: true,
};

export const featureDraftPreference: Preference<FeatureDraft | undefined> = {
  key: 'featureDraft',
  schema: featureDraftSchema,
  defaultValue: undefined,
};

export const pointLabelPreference: Preference<PointLabel> = {
  key: 'pointLabel',
  schema: z.enum(POINT_LABELS),
  defaultValue: 'name',
};
