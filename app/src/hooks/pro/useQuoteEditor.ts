import {
  collections,
  getPlatformFee,
  getQuoteNet,
  getQuoteTotal,
  isQuoteDateAllowed,
  noteSchema,
  sendQuoteContract,
  type Category,
  type EpochMs,
  type QuoteLine,
} from '@bulbit/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  createQuoteDraft,
  EMPTY_AMOUNT_TEXTS,
  findAmountProblem,
  findLastPrices,
  parseAmountTexts,
  type AmountTexts,
  type LastPrices,
  type QuoteDraft,
} from '../../lib/pro/quoteDraft';
import { showToast } from '../../lib/toast';
import { deleteQuoteDraft, saveQuoteDraft, useQuoteDraftsStore } from '../../stores/pro/quoteDrafts';
import { getData } from '../core/resource';
import { useCallable } from '../core/useCallable';
import { useLiveList } from '../core/useLiveData';
import { useNow } from '../core/useNow';
import { useUser } from '../core/useUser';
import type { QuotableRequest } from './useQuotableRequest';

type DraftProblem = 'amounts' | 'total' | 'note' | 'dates';

export interface QuoteEditor {
  draft: QuoteDraft;
  isReplacement: boolean;
  totalKrw: number;
  netKrw: number;
  problem: DraftProblem | null;
  isSending: boolean;
  getAmountTexts: (taskId: string) => AmountTexts;
  getLastPrices: (category: Category) => LastPrices | null;
  updateAmounts: (taskId: string, changes: Partial<AmountTexts>) => void;
  updateDraft: (changes: Partial<QuoteDraft>) => void;
  send: () => void;
}

function findDraftProblem(draft: QuoteDraft, lines: QuoteLine[], now: EpochMs): DraftProblem | null {
  const texts = Object.values(draft.amounts).flatMap((amounts) => Object.values(amounts));
  if (texts.some(findAmountProblem)) return 'amounts';
  if (getQuoteTotal(lines) === 0) return 'total';
  if (!noteSchema.safeParse(draft.note).success) return 'note';
  return [draft.earliestVisit, draft.validUntil].every((date) => isQuoteDateAllowed(date, now))
    ? null
    : 'dates';
}

export function useQuoteEditor({ request, fee_percent, latestQuote }: QuotableRequest): QuoteEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const recentQuotes = useLiveList({
    collection: collections.quotes,
    where: [['pro_id', '==', user.id]],
    orderBy: [['created_at', 'desc']],
  });
  const otherQuotes = (getData(recentQuotes) ?? []).filter((quote) => quote.request_id !== request.id);

  const draft =
    useQuoteDraftsStore((state) => state.drafts[request.id]) ?? createQuoteDraft(request, latestQuote, now);
  const getAmountTexts = (taskId: string): AmountTexts => draft.amounts[taskId] ?? EMPTY_AMOUNT_TEXTS;
  const lines = request.tasks.map((task) => ({
    task_id: task.id,
    ...parseAmountTexts(getAmountTexts(task.id)),
  }));
  const totalKrw = getQuoteTotal(lines);
  const replacedId =
    latestQuote?.status === 'sent' && latestQuote.id !== draft.quoteId ? latestQuote.id : null;

  const sendQuote = useCallable(sendQuoteContract, {
    onSuccess(quote) {
      deleteQuoteDraft(request.id);
      showToast({ kind: 'success', text: t('pro.editor.sent') });
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('ProQuote', { quoteId: quote.id });
    },
  });

  /** Two edits can arrive before a render, so each starts from the store. */
  const getLatestDraft = (): QuoteDraft => useQuoteDraftsStore.getState().drafts[request.id] ?? draft;

  function updateDraft(changes: Partial<QuoteDraft>): void {
    saveQuoteDraft(request.id, { ...getLatestDraft(), quoteId: null, ...changes }, now);
  }

  function updateAmounts(taskId: string, changes: Partial<AmountTexts>): void {
    const { amounts } = getLatestDraft();
    updateDraft({
      amounts: { ...amounts, [taskId]: { ...EMPTY_AMOUNT_TEXTS, ...amounts[taskId], ...changes } },
    });
  }

  function send(): void {
    const quoteId = getLatestDraft().quoteId ?? randomUUID();
    updateDraft({ quoteId });
    sendQuote.run({
      id: quoteId,
      request_id: request.id,
      replaces_quote_id: replacedId,
      lines,
      note: draft.note,
      earliest_visit: draft.earliestVisit,
      valid_until: draft.validUntil,
    });
  }

  return {
    draft,
    isReplacement: replacedId !== null,
    totalKrw,
    netKrw: getQuoteNet({ total_krw: totalKrw, fee_krw: getPlatformFee(totalKrw, fee_percent) }),
    problem: findDraftProblem(draft, lines, now),
    isSending: sendQuote.isPending,
    getAmountTexts,
    getLastPrices: (category) => findLastPrices(otherQuotes, category),
    updateAmounts,
    updateDraft,
    send,
  };
}
