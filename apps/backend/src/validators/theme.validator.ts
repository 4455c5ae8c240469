import { z } from 'zod';
import { timestampSchema } from './common.validator.js';

export const seasonalThemeIdSchema = z
  .enum(['winter', 'halloween'])
  .meta({ id: 'SeasonalThemeId' });

const themeIdSchema = z
  .enum(['system', 'light', 'dark', 'katana', ...seasonalThemeIdSchema.options])
  .meta({ id: 'ThemeId' });

export const themeChoiceSchema = z
  .object({ id: z.literal('theme-choice'), themeId: themeIdSchema, updatedAt: timestampSchema })
  .meta({ id: 'ThemeChoice' });

export type SeasonalThemeId = z.infer<typeof seasonalThemeIdSchema>;
