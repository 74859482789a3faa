import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { setPickedLine, type PickerStore } from '../../hooks/material/usePickerStore';
import { Card, EmptyState, SheetScrollView } from '../ui';
import { MaterialLines } from './MaterialLines';

/** Everything that is picked, including what is on a later page or has left the catalog. */
export function PickerSelection({ store, header }: { store: PickerStore; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const lines = useStore(store, (state) => state.lines);
  return (
    <SheetScrollView>
      {header}
      {lines.length > 0 ? (
        <Card>
          <MaterialLines lines={lines} onRemove={(line) => setPickedLine(store, { ...line, quantity: 0 })} />
        </Card>
      ) : (
        <EmptyState
          illustration="materials_box"
          title={t('material.picker.noPicksTitle')}
          body={t('material.picker.noPicksBody')}
        />
      )}
    </SheetScrollView>
  );
}
