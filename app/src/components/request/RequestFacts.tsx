import type { WorkRequest } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** The space, tasks, details, symptoms, photos, dates, district, note and picked materials of a request, for any role. */
export function RequestFacts(props: {
  request: Pick<
    WorkRequest,
    | 'space_type'
    | 'tasks'
    | 'symptom_codes'
    | 'photo_keys'
    | 'preferred_dates'
    | 'district'
    | 'note'
    | 'materials'
  >;
}): ReactNode {
  return null;
}
