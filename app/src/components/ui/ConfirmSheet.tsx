import { LIMITS, requiredNoteSchema } from '@bulbit/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface ConfirmProps {
  title: string;
  description?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

function ConfirmButtons({
  confirmLabel,
  isDestructive,
  isLoading,
  isDisabled,
  onConfirm,
  onClose,
}: ConfirmProps & { isDisabled?: boolean; onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        endIcon={null}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onConfirm}
      />
      <Button label={t('common.goBack')} variant="plain" onPress={onClose} />
    </>
  );
}

export function ConfirmSheet(props: ConfirmProps & { onConfirm: () => void }): ReactElement {
  return (
    <Sheet title={props.title} description={props.description} onClose={props.onClose}>
      {props.children}
      <ConfirmButtons {...props} />
    </Sheet>
  );
}

interface ReasonSheetProps extends ConfirmProps {
  reasonLabel: string;
  onConfirm: (reason: string) => void;
}

function ReasonForm(props: ReasonSheetProps): ReactElement {
  const [reason, setReason] = useState('');
  return (
    <>
      <TextField
        multiline
        label={props.reasonLabel}
        value={reason}
        onChangeText={setReason}
        lengthLimit={LIMITS.noteLength}
      />
      <ConfirmButtons
        {...props}
        isDisabled={!requiredNoteSchema.safeParse(reason).success}
        onConfirm={() => props.onConfirm(reason)}
      />
    </>
  );
}

/** A confirmation that needs a typed reason. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  return (
    <Sheet title={props.title} description={props.description} onClose={props.onClose}>
      {props.children}
      <ReasonForm {...props} />
    </Sheet>
  );
}
