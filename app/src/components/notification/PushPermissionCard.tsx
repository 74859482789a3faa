import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPrompt, type PushPromptReason } from '../../hooks/notification/usePushPrompt';
import { Button, Card, IconTile, ItemRow, Row } from '../ui';

/** Explains why pushes help and asks for the permission. Renders nothing once it is granted. */
export function PushPermissionCard({ reason }: { reason: PushPromptReason }): ReactElement | null {
  const { t } = useTranslation();
  const prompt = usePushPrompt(reason);
  if (!prompt) return null;

  const { permission, enable, dismiss } = prompt;
  const isDenied = permission === 'denied';
  return (
    <Card>
      <ItemRow
        leading={<IconTile name={isDenied ? 'bell-off' : 'bell'} tone="warning" size={44} />}
        title={t(isDenied ? 'notification.prompt.deniedTitle' : `notification.prompt.title.${reason}`)}
        description={t(isDenied ? 'notification.prompt.deniedBody' : 'notification.prompt.body')}
      />
      <Row wrap gap="md" justify="flex-end">
        {dismiss && (
          <Button size="small" variant="plain" label={t('notification.prompt.later')} onPress={dismiss} />
        )}
        <Button
          size="small"
          variant="soft"
          label={t(isDenied ? 'common.openSettings' : 'notification.prompt.enable')}
          isLoading={enable.isPending}
          onPress={() => enable.run()}
        />
      </Row>
    </Card>
  );
}
