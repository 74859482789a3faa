import {
  addressDetailSchema,
  isContactFieldRequired,
  parseKoreanMobile,
  type ContactField,
  type SpaceType,
} from '@bulbit/domain';
import { z } from 'zod';

export type ContactValues = Record<ContactField, string>;

export const EMPTY_CONTACT_VALUES: ContactValues = { street: '', unit: '', phone: '' };

/** Checks only the fields in `askedFields`, because the request already has the others. */
export function createContactFormSchema(
  askedFields: ContactField[],
  spaceType: SpaceType,
): z.ZodType<ContactValues, ContactValues> {
  const isRequired = (field: ContactField): boolean =>
    askedFields.includes(field) && isContactFieldRequired(field, spaceType);
  return z.object({
    street: addressDetailSchema.min(isRequired('street') ? 1 : 0),
    unit: addressDetailSchema.min(isRequired('unit') ? 1 : 0),
    phone: z.string().refine((text) => !isRequired('phone') || parseKoreanMobile(text) !== null),
  });
}
