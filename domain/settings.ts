import {z} from 'zod';

export const THEME_NAMES = ['dark', 'light', 'yellow'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface SettingRange {
  min: number;
  max: number;
  step: number;
}

export const SETTING_RANGES = {
  textScale: {min: 1, max: 3, step: 0.25},
  speechRate: {min: 0.5, max: 2, step: 0.1},
  announceEveryM: {min: 5, max: 30, step: 5},
  offRouteM: {min: 15, max: 40, step: 5},
} satisfies Record<string, SettingRange>;

function createRangeSchema({min, max}: SettingRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  textScale: createRangeSchema(SETTING_RANGES.textScale),
  mapVisible: z.boolean(),
  speechRate: createRangeSchema(SETTING_RANGES.speechRate),
  vibration: z.boolean(),
  announceEveryM: createRangeSchema(SETTING_RANGES.announceEveryM).int(),
  offRouteM: createRangeSchema(SETTING_RANGES.offRouteM).int(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  textScale: 1,
  mapVisible: true,
  speechRate: 1,
  vibration: true,
  announceEveryM: 20,
  offRouteM: 20,
};
