import { nameSchema } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useUser } from '../../hooks/core/useUser';
import { NameField } from '../auth/NameField';
import { Button, ButtonHint, Sheet } from '../ui';

function NameForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();
  const [name, setName] = useState(useUser().display_name);
  const [isValidated, setIsValidated] = useState(false);

  function saveName(): void {
    setIsValidated(true);
    const parsed = nameSchema.safeParse(name);
    if (!parsed.success || !isOnline) return;
    updateProfile({ display_name: parsed.data });
    onSaved();
  }

  return (
    <>
      <NameField value={name} onChangeText={setName} onSubmit={saveName} isValidated={isValidated} />
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
      <Button label={t('common.save')} endIcon={null} isDisabled={!isOnline} onPress={saveName} />
    </>
  );
}

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.profile.changeName')} onClose={onClose}>
      <NameForm onSaved={onClose} />
    </Sheet>
  );
}
