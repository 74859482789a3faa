import {
  getBoundingBox,
  maskOptionalText,
  paths,
  proMachine,
  submitProApplicationContract,
  updateProSettingsContract,
  type ServiceAreaInput,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction, type Transaction } from '../core/transaction';
import { attachMedia } from '../media/attachMedia';
import { deleteMediaAfterCommit } from '../media/deleteMedia';

function saveServiceArea(transaction: Transaction, proId: string, area: ServiceAreaInput): void {
  transaction.set(paths.serviceArea(proId), {
    id: proId,
    area_lat: area.lat,
    area_lng: area.lng,
    radius_km: area.radius_km,
    district: area.district,
    ...getBoundingBox(area, area.radius_km),
  });
}

export const submitProApplication = defineCallable(submitProApplicationContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const proId = context.user.id;
    const previous = await transaction.find(paths.pro(proId));
    const previousCredentials = await transaction.find(paths.proCredentials(proId));
    const status = previous ? proMachine.getNextStatus(previous.status, 'resubmit', 'pro') : 'pending';
    await attachMedia(transaction, { keys: [input.license_doc_key], ownerId: proId, kind: 'license' });
    await attachMedia(transaction, { keys: [input.id_doc_key], ownerId: proId, kind: 'identity' });

    transaction.set(paths.pro(proId), {
      was_verified: false,
      rating_avg: 0,
      rating_count: 0,
      rating_sum: 0,
      ...previous,
      id: proId,
      status,
      business_name: input.business_name,
      license_type: input.license_type,
      registration_no: input.registration_no ?? null,
      introduction: maskOptionalText(input.introduction),
      categories: input.categories,
      submitted_at: transaction.now,
      decided_at: null,
    });
    transaction.set(paths.proCredentials(proId), {
      legal_name: input.legal_name,
      license_no: input.license_no,
      license_doc_key: input.license_doc_key,
      id_doc_key: input.id_doc_key,
      is_license_approved: false,
      reject_reason: null,
    });
    saveServiceArea(transaction, proId, input.area);

    const replacedKeys = [previousCredentials?.license_doc_key, previousCredentials?.id_doc_key]
      .filter((key) => typeof key === 'string')
      .filter((key) => key !== input.license_doc_key && key !== input.id_doc_key);
    await deleteMediaAfterCommit(transaction, replacedKeys);
    return null;
  }),
);

export const updateProSettings = defineCallable(updateProSettingsContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const profile = await transaction.get(paths.pro(context.user.id));
    transaction.update(paths.pro(profile.id), {
      categories: input.categories ?? profile.categories,
      // A callable turns an omitted field into null, so only the empty string clears the introduction.
      introduction:
        typeof input.introduction === 'string' ? maskOptionalText(input.introduction) : profile.introduction,
    });
    if (input.area) saveServiceArea(transaction, profile.id, input.area);
    return null;
  }),
);
