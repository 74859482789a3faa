import { formatAddress, geocodeAddressContract } from '@bulbit/domain';
import { useEffect } from 'react';

import { getLanguage, i18n } from '../../lib/i18n';
import { createDistrictAddress } from '../../lib/location/address';
import type { RequestDraft } from '../../lib/request/draft';
import {
  removeMissingPhotos,
  removePastDates,
  reopenAddress,
  setAnswers,
} from '../../lib/request/draftChanges';
import { isAnswered } from '../../lib/request/draftNavigation';
import { showToast } from '../../lib/toast';
import { updateDraft } from '../../stores/request/draft';
import { getData } from '../core/resource';
import { useCallableQuery } from '../core/useCallable';
import { useNow } from '../core/useNow';
import { usePhotoUploads } from '../media/usePhotoUploads';

/**
 * Geocodes an address that was typed offline. An unclear result interrupts no other question: the user is
 * asked about it on reaching the review step. On the address step the picker does the look-up itself.
 */
function useTypedAddressResolution(draft: RequestDraft): void {
  const { address, question } = draft;
  const isPending = address?.kind === 'typed' && question !== 'address' && isAnswered(draft, 'address');
  const geocode = useCallableQuery(geocodeAddressContract, isPending ? { text: address.text } : null);
  const result = getData(geocode);
  const isUnclear = geocode.status === 'failed' || (result !== undefined && result.status !== 'resolved');

  useEffect(() => {
    if (result?.status !== 'resolved') return;
    const resolved = createDistrictAddress(result, result);
    updateDraft((latest) => setAnswers(latest, { address: { kind: 'resolved', address: resolved } }));
    showToast({
      text: i18n.t('request.wizard.address.resolved', { address: formatAddress(resolved, getLanguage()) }),
    });
  }, [result]);

  useEffect(() => {
    if (isUnclear && question === 'review') updateDraft(reopenAddress);
  }, [isUnclear, question]);
}

/** Keeps the draft submittable as time passes, photo files disappear and the connection returns. */
export function useDraftValidation(draft: RequestDraft): void {
  const now = useNow();
  const { missingIds } = usePhotoUploads(draft.photoIds);
  useTypedAddressResolution(draft);

  useEffect(() => updateDraft((latest) => removePastDates(latest, now)), [now]);
  useEffect(() => {
    if (missingIds.length > 0) updateDraft((latest) => removeMissingPhotos(latest, missingIds));
  }, [missingIds]);
}
