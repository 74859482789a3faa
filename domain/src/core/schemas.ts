import { z } from 'zod';

import { LIMITS } from './limits';

/** An id that the client generates, so that a repeated create returns the first result. */
export const clientIdSchema = z.uuid();

/** The id of an existing document. It excludes `/`, so it cannot address another collection. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w:-]{1,160}$/);

export const calendarDateSchema = z.iso.date();

export const quantitySchema = z.int().min(1).max(LIMITS.quantity);

/** Trims and composes the text (NFC) before it checks `maxLength`. The text may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().normalize('NFC').max(maxLength);
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const requiredNoteSchema = noteSchema.min(1);
