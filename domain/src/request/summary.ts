import type { RequestSummary } from './types';

export function getRequestSummary({ space_type, tasks, district }: RequestSummary): RequestSummary {
  return { space_type, tasks, district };
}
