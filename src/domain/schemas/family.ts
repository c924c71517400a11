import { z } from 'zod';

import { APPEARANCES } from '../types';
import { createTextSchema, weekdaySchema } from './fields';

export const MAX_FAMILY_NAME_LENGTH = 30;
export const MAX_CURRENCY_SYMBOL_LENGTH = 3;

export const familySettingsSchema = z.object({
  name: createTextSchema(MAX_FAMILY_NAME_LENGTH).min(1, 'validation.familyNameRequired'),
  currencySymbol: createTextSchema(MAX_CURRENCY_SYMBOL_LENGTH)
    .min(1, 'validation.currencySymbolRequired')
    .regex(/^[^\d+-]*$/, 'validation.currencySymbolFormat'),
  weekStart: weekdaySchema,
  appearance: z.enum(APPEARANCES),
});

export type FamilySettings = z.infer<typeof familySettingsSchema>;

export const newFamilySchema = familySettingsSchema.omit({ appearance: true });

export type NewFamily = z.infer<typeof newFamilySchema>;
