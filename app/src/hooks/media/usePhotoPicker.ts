import type { MediaKind } from '@bulbit/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhotoFileName, type QueuedPhoto } from '../../lib/media/queuedPhoto';
import { showToast } from '../../lib/toast';
import type { CameraDenial, PhotoSource, PickResult } from '../../services/media/types';
import { useUploadQueueStore } from '../../stores/media/uploadQueue';
import { useAction } from '../core/useCallable';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';

interface PhotoPickerOptions {
  kind: MediaKind;
  /** Identifies the field, which receives the picker's result again after Android has killed the app. */
  target: string;
  /** How many more photos the field takes. */
  maxCount: number;
  /** Receives the ids once the photos are in the upload queue on the device's storage. */
  onAdd: (photoIds: string[]) => void;
}

interface PhotoPickerState {
  pickPhotos: (source: PhotoSource, slotLabel?: string) => void;
  /** The number of picked photos that are being re-encoded. */
  preparingCount: number;
  cameraDenial: CameraDenial | null;
}

interface PickRequest {
  slotLabel: string | null;
  getResult: () => Promise<PickResult>;
}

/** Takes or picks photos into the upload queue. */
export function usePhotoPicker({ kind, target, maxCount, onAdd }: PhotoPickerOptions): PhotoPickerState {
  const { t } = useTranslation();
  const { media, clock } = useServices();
  const user = useUser();
  const [preparingCount, setPreparingCount] = useState(0);
  const [cameraDenial, setCameraDenial] = useState<CameraDenial | null>(null);
  // The field's other photos can change while the new ones are re-encoded.
  const latestOnAdd = useRef(onAdd);
  useLayoutEffect(() => {
    latestOnAdd.current = onAdd;
  });

  async function savePhoto(uri: string, slotLabel: string | null): Promise<QueuedPhoto> {
    const id = randomUUID();
    const fileName = getPhotoFileName(user.id, id, kind, uri);
    await media.files.save(uri, fileName);
    const createdAt = clock.getTime();
    return { id, kind, fileName, slotLabel, createdAt, isFileMissing: false, upload: null, failure: null };
  }

  async function queuePhotos(uris: string[], slotLabel: string | null): Promise<void> {
    setPreparingCount(uris.length);
    const added: QueuedPhoto[] = [];
    // One at a time, because a decoded photo takes tens of megabytes.
    for (const uri of uris) {
      await savePhoto(uri, slotLabel).then(
        (photo) => added.push(photo),
        () => showToast({ kind: 'error', text: t('media.unreadable') }),
      );
    }
    await useUploadQueueStore.saveState({ photos: [...useUploadQueueStore.getState().photos, ...added] });
    setPreparingCount(0);
    if (added.length > 0) latestOnAdd.current(added.map((photo) => photo.id));
  }

  const pick = useAction(
    async ({ slotLabel, getResult }: PickRequest) => {
      await useUploadQueueStore.saveState({ openPick: { target, slotLabel } });
      const result = await getResult().finally(() => useUploadQueueStore.setState({ openPick: null }));
      setCameraDenial(result.status === 'picked' ? null : result.status);
      // Older Android pickers ignore the selection limit.
      if (result.status === 'picked') await queuePhotos(result.uris.slice(0, maxCount), slotLabel);
    },
    {
      onError() {
        setPreparingCount(0);
        showToast({ kind: 'error', text: t('media.pickerFailed') });
      },
    },
  );

  const recoverPendingPick = useEffectEvent(() => {
    const { openPick } = useUploadQueueStore.getState();
    if (openPick?.target !== target) return;
    pick.run({
      slotLabel: openPick.slotLabel,
      getResult: async () => ({ status: 'picked', uris: await media.picker.getPendingUris() }),
    });
  });
  useEffect(() => recoverPendingPick(), []);

  return {
    pickPhotos: (source, slotLabel) =>
      pick.run({ slotLabel: slotLabel ?? null, getResult: () => media.picker.pickPhotos(source, maxCount) }),
    preparingCount,
    cameraDenial,
  };
}
