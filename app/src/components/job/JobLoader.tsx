import type { Job } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';

import { getData } from '../../hooks/core/resource';
import { useJob } from '../../hooks/job/useJob';
import { Header, ResourceView, Screen } from '../ui';

interface JobLoaderProps {
  jobId: string;
  title: string;
  skeleton?: ReactNode;
  /** Renders the whole `Screen`, because its header and footer depend on the job. */
  children: (job: Job) => ReactElement;
}

/** Shows the loading, offline, failed and not-found screens of a job until the job is there. */
export function JobLoader({ jobId, title, skeleton, children }: JobLoaderProps): ReactElement {
  const resource = useJob(jobId);
  const job = getData(resource);
  if (job) return children(job);
  return (
    <Screen header={<Header title={title} />}>
      <ResourceView resource={resource} skeleton={skeleton} />
    </Screen>
  );
}
