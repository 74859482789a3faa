import type { RequestSummary } from './types';

export function getRequestSummary({ space_type, tasks, district }: RequestSummary): RequestSummary {
  return { space_type, tasks, district };
}

/** Returns the summary without the free text of its tasks. */
export function removeTaskDetails({ space_type, tasks, district }: RequestSummary): RequestSummary {
  return { space_type, tasks: tasks.map((task) => ({ ...task, detail: null })), district };
}
