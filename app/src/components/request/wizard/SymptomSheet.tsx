import { SYMPTOM_CODES, SYMPTOMS, type SymptomCode } from '@bulbit/domain';
import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { uniq } from 'es-toolkit/array/uniq';
import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { joinParts } from '../../../lib/format';
import { applySymptoms, toggleSymptom } from '../../../lib/request/draftChanges';
import { updateDraft } from '../../../stores/request/draft';
import { Button, ChoiceRow, Column, Footer, Sheet, SheetScrollView, Text } from '../../ui';
import { SafetyAdviceNotice } from './SafetyAdviceNotice';

interface SymptomSheetProps {
  symptomCodes: SymptomCode[];
  onClose: () => void;
}

function SymptomList({ symptomCodes }: Pick<SymptomSheetProps, 'symptomCodes'>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const viewport = useRef({ y: 0, height: 0 });
  const toggledCode = useRef<SymptomCode>(null);

  /** Scrolls to the advice of a newly selected symptom when it opens below the visible area. */
  function scrollToAdvice(code: SymptomCode, { y, height }: LayoutRectangle): void {
    if (code !== toggledCode.current) return;
    toggledCode.current = null;
    const offsetY = Math.min(y, y + height + SPACE.md - viewport.current.height);
    if (offsetY > viewport.current.y) scrollRef.current?.scrollTo({ y: offsetY });
  }

  return (
    <SheetScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.y = nativeEvent.contentOffset.y)}
    >
      <Column gap="sm">
        <Text color="textSecondary" style={{ paddingBottom: SPACE.xs }}>
          {t('request.wizard.symptoms.description')}
        </Text>
        {SYMPTOM_CODES.map((code) => {
          const isSelected = symptomCodes.includes(code);
          const { advice } = SYMPTOMS[code];
          return (
            <Fragment key={code}>
              <ChoiceRow
                role="checkbox"
                title={t(`request.symptom.${code}`)}
                isSelected={isSelected}
                onPress={() => {
                  toggledCode.current = code;
                  updateDraft((draft) => toggleSymptom(draft, code));
                }}
              />
              {isSelected && advice && (
                <View onLayout={({ nativeEvent }) => scrollToAdvice(code, nativeEvent.layout)}>
                  <SafetyAdviceNotice advice={advice} />
                </View>
              )}
            </Fragment>
          );
        })}
      </Column>
    </SheetScrollView>
  );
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
      <SymptomList symptomCodes={symptomCodes} />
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
