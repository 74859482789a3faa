import { z } from 'zod';

import { koreanMobileSchema } from '../auth/phone';
import { clientIdSchema, defineContract, documentIdSchema, nameSchema, requiredNoteSchema } from '../core';
import { addressSchema } from '../location/schemas';
import { materialPicksSchema } from '../material/schemas';
import { CARRIERS, type MaterialOrder } from './types';

/** Each unpaid order holds stock, so their number is limited. */
export const MAX_UNPAID_ORDER_COUNT = 3;

export const recipientSchema = z.object({ recipient_name: nameSchema, recipient_phone: koreanMobileSchema });

/** Accepts full-width characters, spaces and hyphens, as carriers print and send them. */
const trackingNumberSchema = z
  .string()
  .normalize('NFKC')
  .toUpperCase()
  .overwrite((text) => text.replace(/[\s‐-―-]/g, ''))
  .regex(/^[0-9A-Z]{8,20}$/);

export const shipmentSchema = z.object({ carrier: z.enum(CARRIERS), tracking_number: trackingNumberSchema });

const orderIdSchema = z.object({ order_id: documentIdSchema });

/** Reserves the stock and starts the payment window. */
export const placeOrderContract = defineContract<MaterialOrder>()({
  name: 'placeOrder',
  access: ['customer'],
  input: recipientSchema.extend({
    id: clientIdSchema,
    items: materialPicksSchema.min(1),
    address: addressSchema.refine((address) => address.street !== '', 'street must not be empty'),
  }),
});

export const cancelOrderContract = defineContract()({
  name: 'cancelOrder',
  access: ['customer'],
  input: orderIdSchema,
});

/** Cancels an order only if it is unpaid, so that a payment which has just succeeded stands. */
export const abandonOrderContract = defineContract()({
  name: 'abandonOrder',
  access: ['customer'],
  input: orderIdSchema,
});

export const cancelOrderAsOperatorContract = defineContract()({
  name: 'cancelOrderAsOperator',
  access: ['operator'],
  input: orderIdSchema.extend({ reason: requiredNoteSchema }),
});

/** Marks a paid order shipped, or corrects the carrier and tracking number of a shipped one. */
export const shipOrderContract = defineContract()({
  name: 'shipOrder',
  access: ['operator'],
  input: orderIdSchema.extend(shipmentSchema.shape),
});

export const deliverOrderContract = defineContract()({
  name: 'deliverOrder',
  access: ['customer', 'operator'],
  input: orderIdSchema,
});
