import type { ReactElement } from 'react';

import { Button, Footer } from '../ui';

interface SubmitFooterProps {
  label: string;
  form: { blocker: string | null; isPending: boolean; submit: () => void };
  /** Shown while nothing blocks the form. */
  hint?: string | null;
}

export function SubmitFooter({ label, form, hint }: SubmitFooterProps): ReactElement {
  // The job's new status can arrive before the reply to the call that caused it.
  const blocker = form.isPending ? null : form.blocker;
  return (
    <Footer hint={blocker ?? hint}>
      <Button
        label={label}
        endIcon="check"
        isDisabled={blocker !== null}
        isLoading={form.isPending}
        onPress={form.submit}
      />
    </Footer>
  );
}
