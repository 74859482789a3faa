import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useSetUserBlock } from '../../hooks/operator/useBlocks';
import { Button } from '../ui';

interface UnblockButtonProps {
  userId: string;
  name: string;
  variant: 'soft' | 'card';
}

export function UnblockButton({ userId, name, variant }: UnblockButtonProps): ReactElement {
  const { t } = useTranslation();
  const setBlock = useSetUserBlock();
  return (
    <Button
      size="small"
      variant={variant}
      label={t('operator.block.undo')}
      accessibilityLabel={t('operator.block.undoLabel', { name })}
      isDisabled={!useIsOnline()}
      isLoading={setBlock.isPending}
      onPress={() => setBlock.run({ user_id: userId, is_blocked: false })}
    />
  );
}
