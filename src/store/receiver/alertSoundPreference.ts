import { z } from 'zod';
import type { Preference } from '../preferences/preferences';

/** Whether the app plays a tone when the fix drops during a measurement. */
export const alertSoundPreference: Preference<boolean> = {
  key: 'alertSound',
  schema: z.boolean(),
  defaultValue: true,
};
