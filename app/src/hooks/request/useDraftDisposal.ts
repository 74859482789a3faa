import { useDraftStore } from '../../stores/request/draft';
import { useSaveAddress } from '../location/useSaveAddress';
import { usePhotoUploads } from '../media/usePhotoUploads';

const NO_PHOTO_IDS: string[] = [];

interface DraftDisposal {
  /** Deletes the draft and its photos from the device. */
  discardDraft: () => void;
  /** Discards the draft that became request `requestId`, and saves its address for the next request. */
  completeDraft: (requestId: string) => void;
}

export function useDraftDisposal(): DraftDisposal {
  const { release } = usePhotoUploads(useDraftStore(({ draft }) => draft?.photoIds ?? NO_PHOTO_IDS));
  const saveAddress = useSaveAddress();

  function discardDraft(): void {
    useDraftStore.setState({ draft: null });
    release();
  }

  function completeDraft(requestId: string): void {
    const { draft } = useDraftStore.getState();
    if (draft?.id !== requestId) return;
    if (draft.address?.kind === 'resolved') saveAddress(draft.address.address);
    discardDraft();
  }

  return { discardDraft, completeDraft };
}
