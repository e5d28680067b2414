import * as v from 'valibot';

import { LANGUAGES } from '@/constants/languages';

import { TimeSchema } from './primitives';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const SettingsSchema = v.object({
  theme: v.picklist(THEME_CHOICES),
  /** Follows the device until one is chosen. */
  language: v.optional(v.picklist(LANGUAGES)),
  haptics: v.boolean(),
  /** The tick on each whole currency unit earned. */
  hapticTick: v.boolean(),
  /** The eye button's last choice. */
  blurred: v.boolean(),
  blurDefault: v.boolean(),
  notify5: v.boolean(),
  notify3: v.boolean(),
  notify0: v.boolean(),
  notifyTime: TimeSchema,
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const SETTINGS_KIND = { name: 'settings', schema: SettingsSchema };
