import {
  getQuoteLineTotal,
  LIMITS,
  QUOTE_COST_FIELDS,
  type MaterialLine,
  type QuoteCostField,
  type RequestTask,
} from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKrw, formatNumber } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatAmountText } from '../../lib/pro/amountText';
import {
  findAmountProblem,
  formatAmountTexts,
  parseAmountTexts,
  type AmountTexts,
  type LastPrices,
} from '../../lib/pro/quoteDraft';
import { formatTaskDetails } from '../../lib/request/details';
import { formatTask } from '../../lib/request/summary';
import { Amount, Card, Chip, FieldError, Footnote, ItemRow, Row } from '../ui';
import { AmountField } from './AmountField';

const QUICK_AMOUNTS_KRW = [5000, 10_000, 50_000];

interface TaskPriceCardProps {
  task: RequestTask;
  /** What the customer has picked for this task. */
  suppliedMaterials: MaterialLine[];
  texts: AmountTexts;
  lastPrices: LastPrices | null;
  activeField: QuoteCostField | null;
  onActivateField: (field: QuoteCostField) => void;
  onChange: (changes: Partial<AmountTexts>) => void;
}

export function TaskPriceCard({
  task,
  suppliedMaterials,
  texts,
  lastPrices,
  activeField,
  onActivateField,
  onChange,
}: TaskPriceCardProps): ReactElement {
  const { t } = useTranslation();
  const title = formatTask(task);
  const amounts = parseAmountTexts(texts);
  const isBlank = QUOTE_COST_FIELDS.every((field) => texts[field] === '');
  const materialList = suppliedMaterials
    .map((line) => `${localizeText(line.name)}\u00A0×\u00A0${line.quantity}`)
    .join(', ');

  return (
    <Card>
      <ItemRow
        title={title}
        description={formatTaskDetails(task) || undefined}
        trailing={<Amount krw={getQuoteLineTotal(amounts)} size="small" />}
      />
      <Row wrap align="flex-end">
        {QUOTE_COST_FIELDS.map((field) => (
          <AmountField
            key={field}
            label={t(`quote.cost.${field}`)}
            accessibilityLabel={`${title}, ${t(`quote.cost.${field}`)}`}
            text={texts[field]}
            isActive={field === activeField}
            isInvalid={findAmountProblem(texts[field]) !== null}
            onChangeText={(text) => onChange({ [field]: text })}
            onFocus={() => onActivateField(field)}
          />
        ))}
      </Row>
      {QUOTE_COST_FIELDS.map((field) => {
        const problem = findAmountProblem(texts[field]);
        const values = { cost: t(`quote.cost.${field}`), max: formatKrw(LIMITS.amountKrw) };
        return (
          problem && <FieldError key={field} message={t(`pro.editor.amountProblem.${problem}`, values)} />
        );
      })}
      {activeField && findAmountProblem(texts[activeField]) === null && (
        <Row wrap>
          {QUICK_AMOUNTS_KRW.map((krw) => (
            <Chip
              key={krw}
              label={`+${formatNumber(krw)}`}
              accessibilityLabel={t('pro.editor.quickAdd', {
                amount: formatNumber(krw),
                cost: t(`quote.cost.${activeField}`),
              })}
              onPress={() => onChange({ [activeField]: formatAmountText(amounts[activeField] + krw) })}
            />
          ))}
        </Row>
      )}
      {materialList !== '' && (
        <Footnote icon="package" text={t('pro.editor.customerSupplies', { materials: materialList })} />
      )}
      {lastPrices && isBlank && (
        <Row>
          <Chip
            icon="rotate-ccw"
            label={t('pro.editor.lastPrices', {
              task: formatTask(lastPrices.task),
              total: formatKrw(getQuoteLineTotal(lastPrices.amounts)),
            })}
            onPress={() => onChange(formatAmountTexts(lastPrices.amounts))}
          />
        </Row>
      )}
    </Card>
  );
}
