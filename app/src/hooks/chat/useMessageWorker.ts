import { useEffect, useRef } from 'react';

import { useOnForeground } from '../core/useOnForeground';
import { useServices } from '../core/useServices';
import { releasePhotos } from '../media/queueActions';
import { startMessageWorker, type MessageWorker } from './messageWorker';
import { sendQueuedMessage } from './sendQueuedMessage';

/** Sends the queued messages at launch, on reconnection, in the foreground and whenever one is added. */
export function useMessageWorker(): void {
  const { backend, media } = useServices();
  const workerRef = useRef<MessageWorker>(null);

  useEffect(() => {
    const worker = startMessageWorker({
      send: (message) => sendQueuedMessage({ backend, media }, message),
      releasePhoto: (photoId) => releasePhotos(media, [photoId]),
    });
    workerRef.current = worker;
    return worker.stop;
  }, [backend, media]);
  useOnForeground(() => workerRef.current?.flush());
}
