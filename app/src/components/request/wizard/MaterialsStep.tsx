import { getMaterialsTotal, type Category, type MaterialLine } from '@bulbit/domain';
import { without } from 'es-toolkit/array/without';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoAdvance } from '../../../hooks/request/useWizardNavigation';
import { getRequestTasks, type RequestDraft } from '../../../lib/request/draft';
import { addMaterials, setMaterials } from '../../../lib/request/draftChanges';
import { advanceFrom, isAnswered } from '../../../lib/request/draftNavigation';
import { showToast } from '../../../lib/toast';
import { updateDraft } from '../../../stores/request/draft';
import { MaterialLines } from '../../material/MaterialLines';
import { MaterialPickerSheet } from '../../material/MaterialPickerSheet';
import { Amount, Card, ChoiceRow, Column, Divider, Footnote, Notice, ValueRow } from '../../ui';

/** A part of the wrong rating is a fire risk in these tasks. */
const RATED_CATEGORIES: Category[] = ['breaker_panel', 'leakage_check'];

function saveLines(lines: MaterialLine[]): void {
  updateDraft((draft) => setMaterials(draft, lines));
}

/** `lines` are the draft's materials at the catalog's current prices and stock. */
export function MaterialsStep({
  draft,
  lines,
}: {
  draft: RequestDraft;
  lines: MaterialLine[];
}): ReactElement {
  const { t } = useTranslation();
  const advance = useAutoAdvance('materials');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAdvancing, setIsAdvancing] = useState(false);
  const hasLines = lines.length > 0;

  function leaveToPro(): void {
    saveLines([]);
    setIsAdvancing(true);
    advance();
    if (!hasLines) return;
    showToast({
      text: t('request.wizard.materials.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => updateDraft((latest) => addMaterials(latest, lines)),
      },
    });
  }

  return (
    <>
      <Column role="radiogroup" gap="sm">
        <ChoiceRow
          illustration="leave_to_pro"
          title={t('request.wizard.materials.leave')}
          description={t('request.wizard.materials.leaveBody')}
          isSelected={!hasLines && (isAdvancing || isAnswered(draft, 'materials'))}
          onPress={leaveToPro}
        />
        <ChoiceRow
          illustration="materials_box"
          title={t('request.wizard.materials.pick')}
          description={t('request.wizard.materials.pickBody')}
          isSelected={hasLines}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
      {hasLines && (
        <Card>
          <MaterialLines lines={lines} onRemove={(line) => saveLines(without(lines, line))} />
          <Divider />
          <ValueRow
            isStrong
            label={t('request.wizard.materials.total')}
            value={<Amount krw={getMaterialsTotal(lines)} />}
          />
        </Card>
      )}
      {draft.tasks.some(({ category }) => RATED_CATEGORIES.includes(category)) && (
        <Notice icon="shield" text={t('request.wizard.materials.advice')} />
      )}
      <Footnote icon="credit-card" text={t('request.wizard.materials.payLater')} />
      {isPickerOpen && (
        <MaterialPickerSheet
          tasks={getRequestTasks(draft)}
          lines={lines}
          onChange={saveLines}
          onDone={() => updateDraft((latest) => advanceFrom(latest, 'materials'))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
