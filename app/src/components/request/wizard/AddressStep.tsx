import type { ReactElement } from 'react';

import { useAutoAdvance } from '../../../hooks/request/useWizardNavigation';
import type { RequestDraft } from '../../../lib/request/draft';
import { setAnswers } from '../../../lib/request/draftChanges';
import { updateDraft } from '../../../stores/request/draft';
import { AddressPicker } from '../../location/AddressPicker';

export function AddressStep({ address }: Pick<RequestDraft, 'address'>): ReactElement {
  const advance = useAutoAdvance('address');
  return (
    <AddressPicker
      purpose="request"
      value={address}
      onChange={(answer) => updateDraft((draft) => setAnswers(draft, { address: answer }))}
      onPickSaved={advance}
    />
  );
}
