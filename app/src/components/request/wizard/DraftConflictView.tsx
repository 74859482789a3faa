import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftConflict } from '../../../hooks/request/useWizardStart';
import { Button, Card, Footer, Header, Question, Screen } from '../../ui';
import { DraftSummary } from '../DraftSummary';

/** Asks what to do with an unfinished draft when a new request is started. */
export function DraftConflictView({ conflict }: { conflict: DraftConflict }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header />}
      footer={
        <Footer>
          <Button
            label={t(conflict.hasAddition ? 'request.draft.addAndContinue' : 'request.draft.continue')}
            onPress={conflict.continueDraft}
          />
          <Button variant="outline" label={t('request.draft.startOver')} onPress={conflict.startOver} />
        </Footer>
      }
    >
      <Question title={t('request.draft.conflictTitle')} description={t('request.draft.conflictBody')}>
        <Card>
          <DraftSummary draft={conflict.unfinishedDraft} />
        </Card>
      </Question>
    </Screen>
  );
}
