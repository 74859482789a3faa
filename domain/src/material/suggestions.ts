import type { Category } from '../core';
import type { RequestTask } from '../request/types';
import { getMaterialsQuantity, getMaxMaterialQuantity } from './lines';
import type { CatalogItem, MaterialLine } from './types';

export type TaskQuantity = Pick<RequestTask, 'category' | 'quantity'>;

/** Returns the task's quantity minus the picked one. A leakage check counts visits, so it gives 0. */
function getRemainingQuantity(task: TaskQuantity, lines: readonly MaterialLine[]): number {
  if (task.category === 'leakage_check') return 0;
  return task.quantity - getMaterialsQuantity(lines.filter((line) => line.category === task.category));
}

function findTask(tasks: readonly TaskQuantity[], category: Category): TaskQuantity | undefined {
  return tasks.find((task) => task.category === category);
}

/** Returns the quantity with which `material` is first added: what its task still needs, within the stock. */
export function suggestMaterialQuantity(
  material: CatalogItem,
  tasks: readonly TaskQuantity[],
  lines: readonly MaterialLine[],
): number {
  const task = findTask(tasks, material.category);
  const remaining = task ? getRemainingQuantity(task, lines) : 0;
  return Math.min(Math.max(1, remaining), getMaxMaterialQuantity(material));
}

/** Returns how many more items are picked than `task` needs, or 0. */
export function getExcessMaterialQuantity(task: TaskQuantity, lines: readonly MaterialLine[]): number {
  return Math.max(0, -getRemainingQuantity(task, lines));
}
