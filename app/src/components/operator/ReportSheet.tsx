import { LIMITS, REPORT_CATEGORIES, type ReportTarget } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useReportForm } from '../../hooks/operator/useReportForm';
import { Button, ButtonHint, Chip, Column, FieldError, Row, Sheet, SwitchRow, TextField } from '../ui';

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

function ReportForm({ target, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, canBlock, isPending, submit } = useReportForm(target, onClose);
  return (
    <>
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <Column gap="sm">
            <Row wrap role="radiogroup" aria-label={t('operator.report.categoryLabel')}>
              {REPORT_CATEGORIES.map((category) => (
                <Chip
                  key={category}
                  role="radio"
                  label={t(`operator.report.category.${category}`)}
                  isSelected={field.value === category}
                  onPress={() => field.onChange(category)}
                />
              ))}
            </Row>
            {fieldState.invalid && <FieldError message={t('operator.report.categoryMissing')} />}
          </Column>
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field }) => (
          <TextField
            multiline
            isOptional
            label={t('operator.report.note')}
            value={field.value}
            onChangeText={field.onChange}
            lengthLimit={LIMITS.noteLength}
          />
        )}
      />
      {canBlock && (
        <Controller
          control={control}
          name="should_block"
          render={({ field }) => (
            <SwitchRow
              title={t('operator.report.alsoBlock')}
              description={t('operator.block.effect')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
      <Button
        label={t('operator.report.submit')}
        endIcon="flag"
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={submit}
      />
    </>
  );
}

/** Reports a message, review or profile, and offers to block its author. */
export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`operator.report.title.${target.kind}`)}
      description={t('operator.report.description')}
      onClose={onClose}
    >
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}
