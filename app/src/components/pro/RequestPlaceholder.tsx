import { isRetryable } from '@bulbit/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../hooks/core/resource';
import { describeError } from '../../lib/describeError';
import { EmptyState, ResourceView } from '../ui';

/** The states of a request that is not ready. A refusal is final, so it leads to the feed and offers no retry. */
export function RequestPlaceholder({
  resource,
  skeleton,
}: {
  resource: Resource<unknown>;
  skeleton?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (resource.status !== 'failed' || isRetryable(resource.error))
    return <ResourceView resource={resource} skeleton={skeleton} />;
  return (
    <EmptyState
      illustration="state_locked"
      title={describeError(resource.error)}
      action={{
        label: t('pro.request.seeOthers'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' })),
      }}
    />
  );
}
