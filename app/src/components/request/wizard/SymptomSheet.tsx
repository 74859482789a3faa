import { SYMPTOM_CODES, SYMPTOMS, type SymptomCode } from '@bulbit/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../lib/format';
import { applySymptoms, toggleSymptom } from '../../../lib/request/draftChanges';
import { updateDraft } from '../../../stores/request/draft';
import { Button, ChoiceRow, Column, Footer, Sheet, SheetScrollView, Text } from '../../ui';
import { SafetyAdviceNotice } from './SafetyAdviceNotice';

interface SymptomSheetProps {
  symptomCodes: SymptomCode[];
  onClose: () => void;
}

export function SymptomSheet({ symptomCodes, onClose }: SymptomSheetProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = symptomCodes.length === 0;
  const categories = uniq(
    symptomCodes.flatMap((code) => SYMPTOMS[code].tasks.map(({ category }) => category)),
  );

  function getButtonLabel(): string {
    if (isEmpty) return t('request.wizard.symptoms.applyNone');
    if (categories.length === 0) return t('request.wizard.symptoms.acknowledge');
    const tasks = joinParts(categories.map((category) => t(`common.categoryShort.${category}`)));
    return t('request.wizard.symptoms.apply', { tasks });
  }

  return (
    <Sheet height="tall" title={t('request.wizard.symptoms.title')} onClose={onClose}>
      <SheetScrollView>
        <Text color="textSecondary">{t('request.wizard.symptoms.description')}</Text>
        <Column gap="sm">
          {SYMPTOM_CODES.map((code) => {
            const isSelected = symptomCodes.includes(code);
            const { advice } = SYMPTOMS[code];
            return (
              <Fragment key={code}>
                <ChoiceRow
                  role="checkbox"
                  title={t(`request.symptom.${code}`)}
                  isSelected={isSelected}
                  onPress={() => updateDraft((draft) => toggleSymptom(draft, code))}
                />
                {isSelected && advice && <SafetyAdviceNotice advice={advice} />}
              </Fragment>
            );
          })}
        </Column>
      </SheetScrollView>
      <Footer hint={isEmpty ? t('request.wizard.symptoms.missing') : null}>
        <Button
          label={getButtonLabel()}
          isDisabled={isEmpty}
          onPress={() => {
            updateDraft(applySymptoms);
            onClose();
          }}
        />
      </Footer>
    </Sheet>
  );
}
