import { getAcceptanceTotal } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteAcceptance } from '../../hooks/quote/useAcceptQuote';
import type { QuoteDetail } from '../../hooks/quote/useQuoteDetail';
import { formatKrw } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { MaterialLines } from '../material/MaterialLines';
import { ConfirmSheet, Sheet } from '../ui';
import { ContactForm } from './ContactForm';

interface AcceptanceSheetsProps {
  detail: QuoteDetail;
  acceptance: QuoteAcceptance;
}

export function AcceptanceSheets({ detail, acceptance }: AcceptanceSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const { sheet, materials, isPending, acceptWithout, closeSheet } = acceptance;
  if (sheet === null) return null;

  if (sheet.kind === 'contact') {
    return (
      <Sheet
        title={t('quote.contact.title')}
        description={t('quote.contact.description')}
        onClose={closeSheet}
      >
        <ContactForm
          fields={sheet.fields}
          address={detail.contact.address}
          spaceType={detail.request.space_type}
          acceptance={acceptance}
        />
      </Sheet>
    );
  }

  const { line } = sheet;
  const otherLines = materials.filter(({ material_id }) => material_id !== line.material_id);
  return (
    <ConfirmSheet
      title={t('quote.soldOut.title', { name: localizeText(line.name) })}
      description={t('quote.soldOut.description', {
        amount: formatKrw(getAcceptanceTotal(detail.quote.total_krw, otherLines)),
      })}
      confirmLabel={t('quote.soldOut.confirm')}
      isLoading={isPending}
      onConfirm={() => acceptWithout(line)}
      onClose={closeSheet}
    >
      <MaterialLines lines={[line]} />
    </ConfirmSheet>
  );
}
