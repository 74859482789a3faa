import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../hooks/core/resource';
import { describeError } from '../../lib/describeError';
import { EmptyState } from './EmptyState';
import { CardsSkeleton } from './Skeleton';

interface ResourceViewProps<T> {
  resource: Resource<T>;
  /** Defaults to a hero card and two cards. */
  skeleton?: ReactNode;
  children?: (data: NonNullable<T>) => ReactNode;
}

/** Renders the loading, offline, failed and not-found states of a read, or else its data. */
export function ResourceView<T>({ resource, skeleton, children }: ResourceViewProps<T>): ReactNode {
  const { t } = useTranslation();
  if (resource.status === 'loading') return skeleton ?? <CardsSkeleton hasHero cardCount={2} />;
  if (resource.status === 'ready')
    return resource.data === null || resource.data === undefined ? (
      <MissingState />
    ) : (
      children?.(resource.data)
    );

  const action = { label: t('common.retry'), onPress: resource.retry };
  return resource.status === 'offline' ? (
    <EmptyState
      illustration="state_offline"
      title={t('common.offline.title')}
      body={t('common.offline.body')}
      action={action}
    />
  ) : (
    <EmptyState
      illustration="state_error"
      title={t('common.failed.title')}
      body={describeError(resource.error)}
      action={action}
    />
  );
}

function MissingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="empty_search"
      title={t('common.missing.title')}
      body={t('common.missing.body')}
    />
  );
}
