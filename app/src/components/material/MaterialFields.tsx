import { CATEGORIES, LANGUAGES, LIMITS, MATERIAL_LIMITS } from '@bulbit/domain';
import { Fragment, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MaterialFormControl } from '../../hooks/material/useMaterialEditor';
import { formatKrw, formatNumber } from '../../lib/format';
import { PhotoField } from '../media/PhotoField';
import { Card, Chip, FieldError, FormField, ListGroup, Row, SectionTitle, SwitchRow } from '../ui';

const TEXT_FIELDS = ['name', 'spec', 'hint'] as const;

interface MaterialFieldsProps {
  control: MaterialFormControl;
  isNew: boolean;
}

export function MaterialFields({ control, isNew }: MaterialFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('material.editor.picture')} />
      <Controller
        control={control}
        name="photoIds"
        render={({ field, fieldState }) => (
          <>
            <PhotoField kind="material" maxCount={1} photoIds={field.value} onChange={field.onChange} />
            {fieldState.invalid && <FieldError message={t('material.editor.pictureRequired')} />}
          </>
        )}
      />

      <SectionTitle title={t('material.editor.category')} />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Row wrap role="radiogroup">
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                label={t(`common.categoryShort.${category}`)}
                isSelected={field.value === category}
                onPress={() => field.onChange(category)}
              />
            ))}
          </Row>
        )}
      />

      {LANGUAGES.map((language) => (
        <Fragment key={language}>
          <SectionTitle title={t(`material.editor.language.${language}`)} />
          <Card gap="lg">
            {TEXT_FIELDS.map((fieldName) => (
              <FormField
                key={fieldName}
                control={control}
                name={`${fieldName}.${language}`}
                label={t(`material.editor.${fieldName}.${language}`)}
                lengthLimit={MATERIAL_LIMITS[`${fieldName}Length`]}
                invalidMessage={t('material.editor.required')}
              />
            ))}
          </Card>
        </Fragment>
      ))}

      <SectionTitle title={t('material.editor.sale')} />
      <Card gap="lg">
        <FormField
          control={control}
          name="price_krw"
          inputMode="numeric"
          label={t('material.editor.price')}
          hint={t('material.editor.priceHint')}
          invalidMessage={t('material.editor.priceInvalid', { max: formatKrw(LIMITS.amountKrw) })}
        />
        {isNew && (
          <FormField
            control={control}
            name="initial_stock"
            inputMode="numeric"
            label={t('material.editor.initialStock')}
            invalidMessage={t('material.editor.stockInvalid', {
              min: 0,
              max: formatNumber(MATERIAL_LIMITS.stock),
            })}
          />
        )}
      </Card>
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <ListGroup>
            <SwitchRow
              icon="eye"
              title={t('material.editor.active')}
              description={t('material.editor.activeHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
    </>
  );
}
