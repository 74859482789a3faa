import type { MaterialLine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitDraft } from '../../../hooks/request/useSubmitDraft';
import { describeError } from '../../../lib/describeError';
import type { RequestDraft } from '../../../lib/request/draft';
import { Button, FieldError, Footer } from '../../ui';

interface SubmitFooterProps {
  draft: RequestDraft;
  lines: MaterialLine[];
  isGuarded: boolean;
  onSubmitted: () => void;
}

export function SubmitFooter({ draft, lines, isGuarded, onSubmitted }: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  const { submit, disabledReason, isPending, error } = useSubmitDraft(draft, lines, onSubmitted);
  return (
    <Footer hint={disabledReason}>
      {Boolean(error) && !disabledReason && <FieldError message={describeError(error)} />}
      <Button
        label={t('request.wizard.review.submit')}
        endIcon="send"
        isDisabled={disabledReason !== null}
        isLoading={isPending}
        isGuarded={isGuarded}
        onPress={submit}
      />
    </Footer>
  );
}
