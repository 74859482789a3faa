import { CATEGORIES, SYMPTOMS, type Category, type SafetyAdvice } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/ui/typography';
import { findTask, type RequestDraft } from '../../../lib/request/draft';
import { addTask, removeTask, restoreTask } from '../../../lib/request/draftChanges';
import { showToast } from '../../../lib/toast';
import { updateDraft } from '../../../stores/request/draft';
import { Button, ChoiceRow, Column } from '../../ui';
import { SafetyAdviceNotice } from './SafetyAdviceNotice';
import { SymptomSheet } from './SymptomSheet';

const ADVICES_BY_URGENCY: SafetyAdvice[] = ['emergency', 'stop_using', 'outage'];

export function TasksStep({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const advices = ADVICES_BY_URGENCY.filter((advice) =>
    draft.symptomCodes.some((code) => SYMPTOMS[code].advice === advice),
  );

  function deselectTask(category: Category): void {
    updateDraft((latest) => removeTask(latest, category));
    const count = draft.materials.filter((line) => line.category === category).length;
    if (count === 0) return;
    showToast({
      text: t('request.wizard.tasks.materialsRemoved', { count }),
      action: {
        label: t('common.undo'),
        onPress: () => updateDraft((latest) => restoreTask(latest, draft, category)),
      },
    });
  }

  /** A task that a symptom selected says why, in place of its explanation. */
  function describeTask(category: Category): string {
    const symptomCode = draft.symptomCodes.find((code) =>
      SYMPTOMS[code].tasks.some((task) => task.category === category),
    );
    return symptomCode && findTask(draft, category)
      ? t('request.wizard.tasks.reason', { symptom: t(`request.symptom.${symptomCode}`) })
      : t(`request.wizard.tasks.${category}`);
  }

  return (
    <Column gap="sm">
      {advices.map((advice) => (
        <SafetyAdviceNotice key={advice} advice={advice} />
      ))}
      {CATEGORIES.map((category) => {
        const isSelected = findTask(draft, category) !== undefined;
        return (
          <ChoiceRow
            key={category}
            role="checkbox"
            illustration={`task_${category}`}
            title={t(`common.category.${category}`)}
            description={describeTask(category)}
            isSelected={isSelected}
            style={isStacked ? styles.narrowPadding : styles.compactPadding}
            onPress={() =>
              isSelected ? deselectTask(category) : updateDraft((latest) => addTask(latest, category))
            }
          />
        );
      })}
      <Button
        variant="link"
        icon="help-circle"
        label={t('request.wizard.tasks.notSure')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SymptomSheet symptomCodes={draft.symptomCodes} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the symptom link below the five rows visible without scrolling on an 844-high screen.
  compactPadding: { paddingVertical: SPACE.sm, paddingLeft: SPACE.sm },
  // Keeps the longest label, 차단기·두꺼비집, on one line at 200% text on a 320-wide screen.
  narrowPadding: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
});
