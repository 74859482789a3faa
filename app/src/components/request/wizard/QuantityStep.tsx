import { getTaskDetailCodes, isCountedCategory, LIMITS, type Category } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE } from '../../../constants/layout';
import { findTask, type RequestDraft } from '../../../lib/request/draft';
import { toggleTaskDetail, updateTask } from '../../../lib/request/draftChanges';
import { updateDraft } from '../../../stores/request/draft';
import { Chip, ChoiceRow, Column, Row, Text, TextField } from '../../ui';
import { QuantityCard } from './QuantityCard';

export function QuantityStep({
  draft,
  category,
}: {
  draft: RequestDraft;
  category: Category;
}): ReactElement | null {
  const { t } = useTranslation();
  const task = findTask(draft, category);
  if (!task) return null;

  const options = getTaskDetailCodes(category).map((code) => ({
    code,
    label: t(`request.taskDetail.${code}`),
    isSelected: task.detailCodes.includes(code),
    onPress: () => updateDraft((latest) => toggleTaskDetail(latest, category, code)),
  }));

  // Without a quantity the details are the question itself, so they get full-width rows.
  if (!isCountedCategory(category)) {
    return (
      <Column gap="sm">
        {options.map(({ code, label, ...option }) => (
          <ChoiceRow key={code} role="checkbox" title={label} {...option} />
        ))}
      </Column>
    );
  }

  return (
    <>
      <QuantityCard
        category={category}
        text={task.quantityText}
        onChangeText={(quantityText) =>
          updateDraft((latest) => updateTask(latest, category, { quantityText }))
        }
      />
      <Text variant="bodyStrong" style={{ paddingTop: SPACE.sm }}>
        {t('request.wizard.quantity.details')}
        <Text variant="secondary" color="textSecondary" isInline>{` ${t('common.optional')}`}</Text>
      </Text>
      <Row wrap>
        {options.map(({ code, ...option }) => (
          <Chip key={code} role="checkbox" {...option} />
        ))}
      </Row>
      {category === 'other' && (
        <TextField
          multiline
          isOptional
          label={t('request.wizard.quantity.freeText')}
          placeholder={t('request.wizard.quantity.freeTextPlaceholder')}
          lengthLimit={LIMITS.noteLength}
          value={task.detail}
          onChangeText={(detail) => updateDraft((latest) => updateTask(latest, category, { detail }))}
        />
      )}
    </>
  );
}
