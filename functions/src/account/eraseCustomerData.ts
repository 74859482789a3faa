import { collections, paths, removeTaskDetails, type RequestSummary } from '@bulbit/domain';
import { round } from 'es-toolkit';

import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { refundUnshippedOrders } from '../order/closeCustomerOrders';
import { redactDocument, redactOperatorReasons, redactSharedJobData } from './redaction';

/** One decimal of a degree is about 10 km, which says less than the district does. */
const COORDINATE_DECIMALS = 1;

function redactSummary({ request }: { request: RequestSummary }): { request: RequestSummary } {
  return { request: removeTaskDetails(request) };
}

/** Keeps what was done and paid, for the professionals' histories and the payment records. */
export async function eraseCustomerData(dependencies: Dependencies, customerId: string): Promise<void> {
  const { database } = dependencies;
  const where = [['customer_id', '==', customerId]] as const;

  await forEachDocument(database, { collection: collections.requests, where }, async ({ id }) => {
    await database.firestore.doc(paths.requestContact(id)).delete();
    await redactDocument(dependencies, paths.request(id), (request) => ({
      note: null,
      photo_keys: [],
      ...removeTaskDetails(request),
      lat: round(request.lat, COORDINATE_DECIMALS),
      lng: round(request.lng, COORDINATE_DECIMALS),
    }));
  });

  await forEachDocument(database, { collection: collections.quotes, where }, ({ id }) =>
    redactDocument(dependencies, paths.quote(id), (quote) => ({ ...redactSummary(quote), note: null })),
  );

  await forEachDocument(database, { collection: collections.jobs, where }, async (job) => {
    await redactSharedJobData(dependencies, job);
    await redactDocument(dependencies, paths.payout(job.id), redactSummary);
    await redactDocument(dependencies, paths.job(job.id), (current) => ({
      ...redactSummary(current),
      dispute: current.dispute && { ...current.dispute, text: null, photo_keys: [] },
    }));
  });

  await refundUnshippedOrders(dependencies, customerId);
  await forEachDocument(database, { collection: collections.orders, where }, async ({ id }) => {
    await redactOperatorReasons(dependencies, id);
    await redactDocument(dependencies, paths.order(id), ({ shipment, cancellation }) => ({
      recipient_name: '',
      recipient_phone: '',
      ship_address: '',
      shipment: shipment && { ...shipment, tracking_number: '' },
      cancellation: cancellation && { ...cancellation, reason: null },
    }));
  });

  await forEachDocument(database, { collection: collections.reviews, where }, ({ id }) =>
    redactDocument(dependencies, paths.review(id), () => ({ author_name: null })),
  );
}
