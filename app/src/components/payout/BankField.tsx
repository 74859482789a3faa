import { BANKS } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { getBankName } from '../../lib/payout/bankName';
import { OptionGrid } from '../job/OptionGrid';
import { Column, FieldError, Icon, Sheet, Text, Touchable } from '../ui';

interface BankFieldProps {
  /** Empty until a bank is chosen. */
  bankCode: string;
  onChange: (bankCode: string) => void;
  isInvalid: boolean;
}

export function BankField({ bankCode, onChange, isInvalid }: BankFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const value = bankCode ? getBankName(bankCode) : t('payout.account.chooseBank');
  function chooseBank(code: string): void {
    setIsChoosing(false);
    onChange(code);
  }

  return (
    <Column gap="sm">
      <Text variant="secondaryStrong">{t('payout.account.bank')}</Text>
      <Touchable
        aria-label={`${t('payout.account.bank')}, ${value}`}
        onPress={() => setIsChoosing(true)}
        style={[styles.frame, isInvalid && styles.invalid]}
      >
        <Text grow color={bankCode ? 'text' : 'textSecondary'}>
          {value}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {isInvalid && <FieldError message={t('payout.account.bankMissing')} />}
      {isChoosing && (
        <Sheet title={t('payout.account.chooseBank')} onClose={() => setIsChoosing(false)}>
          <OptionGrid
            accessibilityLabel={t('payout.account.bank')}
            columnCount={3}
            values={BANKS.map(({ code }) => code)}
            selected={bankCode}
            getLabel={getBankName}
            onSelect={chooseBank}
          />
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: { borderWidth: 2, borderColor: palette.danger },
}));
