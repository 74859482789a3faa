import { addressSchema } from '@bulbit/domain';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressPicker } from '../../components/location/AddressPicker';
import { Button, ConfirmSheet, Footer, Header, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { AddressAnswer } from '../../lib/location/addressAnswer';
import { useSubmitAddress } from '../../hooks/location/useAddressActions';

export function EditAddressScreen({ navigation, route }: ScreenProps<'EditAddress'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const original = route.params?.address;
  const originalAnswer: AddressAnswer | null = original ? { kind: 'resolved', address: original } : null;
  const [answer, setAnswer] = useState<AddressAnswer | null>(originalAnswer);
  const [isSaved, setIsSaved] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const submitAddress = useSubmitAddress(original?.id, () => setIsSaved(true));

  const hasChanges = answer !== null && !isEqual(answer, originalAnswer);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setLeaveAction(data.action));
  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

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
      {leaveAction && (
        <ConfirmSheet
          isDestructive
          title={t('location.saved.discardTitle')}
          confirmLabel={t('location.saved.discard')}
          onConfirm={() => {
            setLeaveAction(null);
            navigation.dispatch(leaveAction);
          }}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}
