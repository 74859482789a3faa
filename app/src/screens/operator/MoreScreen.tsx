import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutRows } from '../../components/account/AboutRows';
import { AccountRows } from '../../components/account/AccountRows';
import { DisplaySettings } from '../../components/account/DisplaySettings';
import { IdentityCard } from '../../components/account/IdentityCard';
import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SkeletonBlock,
  TabHeader,
  type IconName,
} from '../../components/ui';
import { useQueueSizes, type QueueName, type QueueSize } from '../../hooks/account/useOperatorQueues';

const QUEUES: { name: QueueName; icon: IconName }[] = [
  { name: 'Reports', icon: 'flag' },
  { name: 'OperatorPayouts', icon: 'credit-card' },
  { name: 'FailedRefunds', icon: 'rotate-ccw' },
  { name: 'DelayedDeletions', icon: 'user-x' },
];

function QueueBadge({ count, hasMore }: QueueSize): ReactElement {
  return <Badge label={hasMore ? `${count}+` : String(count)} tone={count > 0 ? 'warning' : 'neutral'} />;
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sizes = useQueueSizes();
  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} />}>
      <IdentityCard />
      {sizes.status === 'failed' && (
        <Notice tone="danger" text={t('account.queues.failed')}>
          <Button size="small" variant="card" label={t('common.retry')} onPress={sizes.retry} />
        </Notice>
      )}
      <ListGroup title={t('account.queues.title')}>
        {QUEUES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.queues.${name}`)}
            trailing={
              sizes.status === 'ready' ? (
                <QueueBadge {...sizes.data[name]} />
              ) : (
                sizes.status === 'loading' && <SkeletonBlock width={24} height={26} />
              )
            }
            onPress={() => navigation.navigate(name)}
          />
        ))}
        <ListRow
          icon="list"
          title={t('account.actionLog.title')}
          onPress={() => navigation.navigate('ActionLog')}
        />
      </ListGroup>
      <DisplaySettings />
      <AboutRows />
      <AccountRows />
    </Screen>
  );
}
