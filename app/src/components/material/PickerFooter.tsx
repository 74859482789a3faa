import {
  getExcessMaterialQuantity,
  getMaterialsQuantity,
  getMaterialsTotal,
  type Category,
} from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PickerStore } from '../../hooks/material/usePickerStore';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatTask } from '../../lib/request/summary';
import { Button, CountingAmount, Footer } from '../ui';

/** The running total, under a note when more of `category` is picked than its task needs. */
export function PickerFooter({
  store,
  category,
}: {
  store: PickerStore;
  category: Category | null;
}): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { tasks, lines, onDone } = useStore(store);
  const count = getMaterialsQuantity(lines);
  const task = tasks.find((candidate) => candidate.category === category);
  const excess = task ? getExcessMaterialQuantity(task, lines) : 0;

  function getHint(): string | null {
    if (task && excess > 0) return t('material.picker.excess', { task: formatTask(task), excess });
    return isStacked ? null : t('material.picker.payLater');
  }

  return (
    <Footer hint={getHint()}>
      <Button
        label={count > 0 ? t('material.picker.done', { count }) : t('material.picker.skip')}
        detail={count > 0 ? <CountingAmount size="small" krw={getMaterialsTotal(lines)} /> : undefined}
        onPress={() => onDone()}
      />
    </Footer>
  );
}
