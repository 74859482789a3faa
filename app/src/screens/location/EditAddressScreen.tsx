import { addressSchema } from '@bulbit/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressPicker } from '../../components/location/AddressPicker';
import { Button, DiscardSheet, Footer, Header, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useDiscardPrompt } from '../../hooks/core/useDiscardPrompt';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { AddressAnswer } from '../../lib/location/addressAnswer';
import { useSubmitAddress } from '../../hooks/location/useAddressActions';

export function EditAddressScreen({ route }: ScreenProps<'EditAddress'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const original = route.params?.address;
  const originalAnswer: AddressAnswer | null = original ? { kind: 'resolved', address: original } : null;
  const [answer, setAnswer] = useState<AddressAnswer | null>(originalAnswer);
  const [isSaved, setIsSaved] = useState(false);
  const submitAddress = useSubmitAddress(original?.id, () => setIsSaved(true));

  const hasChanges = answer !== null && !isEqual(answer, originalAnswer);
  const discardPrompt = useDiscardPrompt(hasChanges, isSaved);

  const address = answer?.kind === 'resolved' ? addressSchema.safeParse(answer.address).data : undefined;
  function getHint(): string | null {
    if (!isOnline) return t('common.offline.action');
    if (answer?.kind !== 'resolved') return t('location.saved.missingAddress');
    return address ? null : t('location.saved.tooLong');
  }

  return (
    <Screen
      header={<Header title={t(original ? 'location.saved.editTitle' : 'location.saved.add')} />}
      footer={
        <Footer hint={getHint()}>
          <Button
            label={t('common.save')}
            endIcon="check"
            isDisabled={!isOnline || !address}
            isLoading={submitAddress.isPending}
            onPress={() => address && submitAddress.run(address)}
          />
        </Footer>
      }
    >
      <AddressPicker purpose="request" offersSaved={false} value={answer} onChange={setAnswer} />
      {discardPrompt && <DiscardSheet onConfirm={discardPrompt.confirm} onClose={discardPrompt.cancel} />}
    </Screen>
  );
}
