import { LIMITS, type NearbyRequest, type QuoteCostField } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteEditor } from '../../hooks/pro/useQuoteEditor';
import { AdaptiveRow, Footnote, Notice, TextField } from '../ui';
import { QuoteDateField } from './QuoteDateField';
import { RequestDisclosure } from './RequestDisclosure';
import { TaskPriceCard } from './TaskPriceCard';

export function QuoteForm({
  request,
  editor,
}: {
  request: NearbyRequest;
  editor: QuoteEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = editor;
  const [active, setActive] = useState<{ taskId: string; field: QuoteCostField } | null>(null);
  return (
    <>
      <RequestDisclosure request={request} />
      {editor.isReplacement && <Notice icon="repeat" text={t('pro.editor.replaceNotice')} />}
      {request.tasks.map((task) => (
        <TaskPriceCard
          key={task.id}
          task={task}
          suppliedMaterials={request.materials.filter((line) => line.category === task.category)}
          texts={editor.getAmountTexts(task.id)}
          lastPrices={editor.getLastPrices(task.category)}
          activeField={active?.taskId === task.id ? active.field : null}
          onActivateField={(field) => setActive({ taskId: task.id, field })}
          onChange={(changes) => editor.updateAmounts(task.id, changes)}
        />
      ))}
      <AdaptiveRow align="stretch">
        <QuoteDateField
          label={t('pro.quote.earliestVisit')}
          date={draft.earliestVisit}
          onChange={(earliestVisit) => updateDraft({ earliestVisit })}
        />
        <QuoteDateField
          label={t('pro.quote.validUntil')}
          date={draft.validUntil}
          onChange={(validUntil) => updateDraft({ validUntil })}
        />
      </AdaptiveRow>
      <Footnote text={t('pro.editor.amountsNote')} />
      <TextField
        multiline
        isOptional
        label={t('pro.quote.note')}
        placeholder={t('pro.editor.notePlaceholder')}
        hint={t('pro.maskingHint')}
        lengthLimit={LIMITS.noteLength}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
    </>
  );
}
