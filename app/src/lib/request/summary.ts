import type { RequestTask } from '@bulbit/domain';

import type { IllustrationName } from '../../constants/illustrations';
import { joinParts } from '../format';
import { i18n } from '../i18n';

type TaskAmount = Pick<RequestTask, 'category' | 'quantity'>;

export function formatTask({ category, quantity }: TaskAmount): string {
  return i18n.t(`common.taskCount.${category}`, { count: quantity });
}

/** Gives the title of a request, such as 조명 3개 · 누전 점검. */
export function formatTasks(tasks: TaskAmount[]): string {
  return joinParts(tasks.map(formatTask));
}

export function getTasksIllustration(tasks: Pick<RequestTask, 'category'>[]): IllustrationName {
  return `task_${tasks[0]?.category ?? 'other'}`;
}
