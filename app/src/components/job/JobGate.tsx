import type { Job } from '@bulbit/domain';
import type { ReactElement } from 'react';

import { getData } from '../../hooks/core/resource';
import { useJob } from '../../hooks/job/useJob';
import { Header, ResourceView, Screen } from '../ui';

interface JobGateProps {
  jobId: string;
  title: string;
  /** Renders the whole `Screen`, because its header and footer depend on the job. */
  children: (job: Job) => ReactElement;
}

/** Shows the loading, offline, failed and not-found screens of a job until the job is there. */
export function JobGate({ jobId, title, children }: JobGateProps): ReactElement {
  const resource = useJob(jobId);
  const job = getData(resource);
  if (job) return children(job);
  return (
    <Screen header={<Header title={title} />}>
      <ResourceView resource={resource} />
    </Screen>
  );
}
