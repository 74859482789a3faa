import type { MaterialLine, RequestTask } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** The task-filtered picker. `onChange` reports every stepper press; `onDone` is its pinned button. */
export function MaterialPickerSheet(props: {
  tasks: Pick<RequestTask, 'category' | 'quantity'>[];
  lines: MaterialLine[];
  onChange: (lines: MaterialLine[]) => void;
  onDone: () => void;
  onClose: () => void;
}): ReactNode {
  return null;
}
