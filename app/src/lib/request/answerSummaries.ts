import { getMaterialsQuantity, type MaterialLine } from '@bulbit/domain';

import { joinParts } from '../format';
import { i18n, localizeText } from '../i18n';
import { formatPreferredDates } from './details';
import { getRequestTasks, type QuestionId, type RequestDraft } from './draft';
import { getStepNumber, isAnswered } from './draftNavigation';
import { formatTask } from './summary';

export interface AnswerSummary {
  question: QuestionId;
  text: string;
}

export function formatMaterialCount(lines: MaterialLine[]): string {
  return i18n.t('request.wizard.materials.count', { count: getMaterialsQuantity(lines) });
}

/** Names each task, with its quantity once that question is answered. */
export function formatDraftTasks(draft: RequestDraft): string {
  return joinParts(
    getRequestTasks(draft).map((task) =>
      isAnswered(draft, task.category) ? formatTask(task) : i18n.t(`common.categoryShort.${task.category}`),
    ),
  );
}

function formatShortAddress({ address }: RequestDraft): string | undefined {
  return address?.kind === 'resolved' ? localizeText(address.address.district.short_name) : address?.text;
}

/** Lists the answers before the current question, in order. A skipped question has none. */
export function listEarlierAnswers(draft: RequestDraft): AnswerSummary[] {
  const photoCount = draft.photoIds.length;
  const answers: [QuestionId, string | null | undefined | false][] = [
    ['space', draft.spaceType && i18n.t(`common.space.${draft.spaceType}`)],
    ['tasks', formatDraftTasks(draft)],
    ['photos', photoCount > 0 && i18n.t('request.wizard.photos.count', { count: photoCount })],
    ['address', formatShortAddress(draft)],
    ['dates', draft.preferredDates && formatPreferredDates(draft.preferredDates, 'short')],
  ];
  return answers.flatMap(([question, text]) =>
    text && getStepNumber(question) < getStepNumber(draft.question) ? [{ question, text }] : [],
  );
}
