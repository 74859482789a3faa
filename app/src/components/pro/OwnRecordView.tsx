import type { ReactNode } from 'react';

import type { Resource } from '../../hooks/core/resource';
import type { ProRecord } from '../../lib/pro/applicationDraft';
import { ResourceView } from '../ui';
import { ApplicationPrompt } from './ApplicationPrompt';

interface OwnRecordViewProps {
  resource: Resource<ProRecord | null>;
  skeleton?: ReactNode;
  children?: (record: ProRecord) => ReactNode;
}

/** A `ResourceView` that invites a professional without a record to apply. */
export function OwnRecordView({ resource, skeleton, children }: OwnRecordViewProps): ReactNode {
  if (resource.status === 'ready' && resource.data === null) return <ApplicationPrompt />;
  return (
    <ResourceView resource={resource} skeleton={skeleton}>
      {children}
    </ResourceView>
  );
}
