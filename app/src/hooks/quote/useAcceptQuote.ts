import {
  acceptQuoteContract,
  getAcceptanceTotal,
  getMissingContactFields,
  Refusal,
  type ContactField,
  type MaterialLine,
} from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EMPTY_CONTACT_VALUES, type ContactValues } from '../../lib/quote/contactForm';
import { showErrorToast } from '../../lib/toast';
import { useCallable } from '../core/useCallable';
import type { QuoteDetail } from './useQuoteDetail';

type OpenSheet = { kind: 'contact'; fields: ContactField[] } | { kind: 'sold_out'; line: MaterialLine };

export interface QuoteAcceptance {
  /** The picked materials that the customer keeps. */
  materials: MaterialLine[];
  droppedCount: number;
  totalKrw: number;
  sheet: OpenSheet | null;
  contactValues: ContactValues;
  isPending: boolean;
  dropMaterial: (line: MaterialLine) => void;
  restoreMaterials: () => void;
  /** Keeps what was typed while the form is closed. */
  setContactValues: (values: ContactValues) => void;
  /** Asks for missing contact details first. */
  start: () => void;
  acceptWithContact: (values: ContactValues) => void;
  acceptWithout: (line: MaterialLine) => void;
  closeSheet: () => void;
}

export function useAcceptQuote({ quote, request, contact }: QuoteDetail): QuoteAcceptance {
  const navigation = useNavigation();
  const [droppedIds, setDroppedIds] = useState<string[]>([]);
  const [contactValues, setContactValues] = useState(EMPTY_CONTACT_VALUES);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const getKeptMaterials = (ids: string[]): MaterialLine[] =>
    request.materials.filter((line) => !ids.includes(line.material_id));

  const { run, isPending } = useCallable(acceptQuoteContract, {
    onSuccess() {
      setSheet(null);
      if (navigation.isFocused())
        navigation.navigate('Payment', { target: { kind: 'request', id: request.id } });
    },
    onError(error) {
      const isSoldOut = error instanceof Refusal && error.reason === 'material_unavailable';
      const line =
        isSoldOut && request.materials.find(({ material_id }) => material_id === error.details.material_id);
      if (line) setSheet({ kind: 'sold_out', line });
      else showErrorToast(error);
    },
  });

  function acceptQuote(ids: string[], { street, unit, phone }: ContactValues): void {
    setDroppedIds(ids);
    run({
      quote_id: quote.id,
      amount_krw: getAcceptanceTotal(quote.total_krw, getKeptMaterials(ids)),
      dropped_material_ids: ids,
      street,
      unit,
      phone: phone || null,
    });
  }

  const materials = getKeptMaterials(droppedIds);
  return {
    materials,
    droppedCount: droppedIds.length,
    totalKrw: getAcceptanceTotal(quote.total_krw, materials),
    sheet,
    contactValues,
    isPending,
    setContactValues,
    dropMaterial: (line) => setDroppedIds([...droppedIds, line.material_id]),
    restoreMaterials: () => setDroppedIds([]),
    start() {
      const fields = getMissingContactFields(contact);
      if (fields.length > 0) setSheet({ kind: 'contact', fields });
      else acceptQuote(droppedIds, EMPTY_CONTACT_VALUES);
    },
    acceptWithContact: (values) => acceptQuote(droppedIds, values),
    acceptWithout: (line) => acceptQuote([...droppedIds, line.material_id], contactValues),
    closeSheet: () => setSheet(null),
  };
}
