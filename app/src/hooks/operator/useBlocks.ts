import { collections, setUserBlockContract, type ContractInput, type UserBlock } from '@bulbit/domain';

import { i18n } from '../../lib/i18n';
import { showToast } from '../../lib/toast';
import type { PagedResource } from '../core/resource';
import { useCallable, type Action } from '../core/useCallable';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export function useBlockedUsers(): PagedResource<UserBlock> {
  return useLiveList({ collection: collections.blocks(useUser().id), orderBy: [['created_at', 'desc']] });
}

export function useSetUserBlock(onDone?: () => void): Action<ContractInput<typeof setUserBlockContract>> {
  return useCallable(setUserBlockContract, {
    onSuccess(_output, { is_blocked }) {
      showToast({
        kind: 'success',
        text: i18n.t(is_blocked ? 'operator.block.done' : 'operator.block.undone'),
      });
      onDone?.();
    },
  });
}
