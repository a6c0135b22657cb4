import { z } from 'zod';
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
