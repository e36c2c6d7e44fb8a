// Records store a code's text, such as GRT. Built-in codes ship with the app; custom ones are records.
import { z } from 'zod';

/** On points and domains. */
export const ROCK_CODE_FIELDS = ['lithology', 'mineralization', 'alteration', 'weathering'] as const;

export const STRUCTURE_CODE_FIELDS = ['roughness', 'infill'] as const;

export const CODE_FIELDS = [...ROCK_CODE_FIELDS, ...STRUCTURE_CODE_FIELDS] as const;
export type CodeField = (typeof CODE_FIELDS)[number];

export const CODE_FIELD_LABELS: Record<CodeField, string> = {
  lithology: 'Lithology',
  mineralization: 'Mineralization',
  alteration: 'Alteration',
  weathering: 'Weathering',
  roughness: 'Roughness',
  infill: 'Infill',
};

export const codeSchema = z.object({ field: z.enum(CODE_FIELDS), code: z.string(), label: z.string() });
export type CodeFields = z.infer<typeof codeSchema>;
