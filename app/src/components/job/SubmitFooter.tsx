import type { ReactElement } from 'react';

import { Button, Footer } from '../ui';

interface SubmitFooterProps {
  label: string;
  form: { disabledReason: string | null; isPending: boolean; submit: () => void };
  /** Shown while nothing blocks the form. */
  hint?: string | null;
}

export function SubmitFooter({ label, form, hint }: SubmitFooterProps): ReactElement {
  // The job's new status can arrive before the reply to the call that caused it.
  const disabledReason = form.isPending ? null : form.disabledReason;
  return (
    <Footer hint={disabledReason ?? hint}>
      <Button
        label={label}
        endIcon="check"
        isDisabled={disabledReason !== null}
        isLoading={form.isPending}
        onPress={form.submit}
      />
    </Footer>
  );
}
