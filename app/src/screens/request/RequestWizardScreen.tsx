import { useState, type ReactElement } from 'react';

import { DraftConflictView } from '../../components/request/wizard/DraftConflictView';
import { SubmittedView } from '../../components/request/wizard/SubmittedView';
import { Wizard } from '../../components/request/wizard/Wizard';
import { Header, ResourceView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsDraftSubmitted } from '../../hooks/request/useIsDraftSubmitted';
import { useWizardStart } from '../../hooks/request/useWizardStart';

export function RequestWizardScreen({ route }: ScreenProps<'RequestWizard'>): ReactElement {
  const { draftId, draft, source, conflict } = useWizardStart(route.params ?? {});
  const [hasReply, setHasReply] = useState(false);
  const isSubmitted = useIsDraftSubmitted(draftId) || hasReply;

  if (draftId && isSubmitted) return <SubmittedView requestId={draftId} />;
  if (draft) return <Wizard draft={draft} onSubmitted={() => setHasReply(true)} />;
  if (conflict) return <DraftConflictView conflict={conflict} />;
  return (
    <Screen header={<Header />}>
      <ResourceView resource={source} />
    </Screen>
  );
}
