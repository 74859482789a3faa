import { paths } from '@bulbit/domain';

import { getData } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';

/** Tells whether the draft's request exists, which also reveals a submission whose reply was lost. */
export function useIsDraftSubmitted(draftId: string | null): boolean {
  return Boolean(getData(useLiveDocument(draftId ? paths.request(draftId) : null)));
}
