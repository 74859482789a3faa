import { coordinatesSchema, districtSchema, type Address } from '@bulbit/domain';
import { z } from 'zod';

/** Has no length limits, so that a stored draft with too long an address still loads. */
export const draftAddressSchema = coordinatesSchema.extend({
  district: districtSchema,
  street: z.string(),
  unit: z.string(),
  is_approximate: z.boolean(),
}) satisfies z.ZodType<Address>;

export const addressAnswerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('resolved'), address: draftAddressSchema }),
  z.object({ kind: z.literal('typed'), text: z.string() }),
]);

/** `typed` is text that is not resolved yet, such as an address entered offline. */
export type AddressAnswer = z.infer<typeof addressAnswerSchema>;
