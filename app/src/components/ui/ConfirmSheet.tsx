import { LIMITS, requiredNoteSchema } from '@bulbit/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { Button } from './Button';
import { Chip } from './Chip';
import { ButtonHint } from './Footer';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { TextField } from './TextField';

interface ConfirmProps {
  title: string;
  description?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Set for an asynchronous action, which is disabled offline unless `worksOffline`. */
  isLoading?: boolean;
  worksOffline?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

function ConfirmButtons({
  confirmLabel,
  isDestructive,
  isLoading,
  worksOffline,
  isDisabled = false,
  hint,
  onConfirm,
  onClose,
}: ConfirmProps & { isDisabled?: boolean; hint?: string; onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const isBlockedOffline = !useIsOnline() && isLoading !== undefined && !worksOffline;
  return (
    <>
      <ButtonHint text={isBlockedOffline ? t('common.offline.action') : hint} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        endIcon={null}
        isLoading={isLoading}
        isDisabled={isDisabled || isBlockedOffline}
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
  /** Common reasons. A press on one fills the field. */
  suggestions?: string[];
  onConfirm: (reason: string) => void;
}

function ReasonForm(props: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  return (
    <>
      {props.suggestions && (
        <Row wrap>
          {props.suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === reason}
              onPress={() => setReason(suggestion)}
            />
          ))}
        </Row>
      )}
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
        hint={reason.trim() === '' ? t('common.reasonMissing') : undefined}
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
