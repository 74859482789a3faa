import type { CatalogItem, Category } from '@bulbit/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { GUTTER, SPACE } from '../../constants/layout';
import { useCategoryCountLabel } from '../../hooks/material/usePickerItems';
import { usePickerStore, type PickerProps, type PickerStore } from '../../hooks/material/usePickerStore';
import { useIsStacked } from '../../hooks/ui/typography';
import { localizeText } from '../../lib/i18n';
import { Button, Chip, Column, Footnote, Row, Sheet } from '../ui';
import { MaterialDetails } from './MaterialDetails';
import { MaterialPicture } from './MaterialPicture';
import { PickerFooter } from './PickerFooter';
import { PickerList } from './PickerList';
import { PickerQuantity } from './PickerRow';
import { PickerSelection } from './PickerSelection';

/** Below this window height the filters scroll with the list. */
const MIN_PINNED_FILTERS_HEIGHT = 640;

interface PickerFiltersProps {
  categories: Category[];
  /** Null selects the picked materials. */
  selected: Category | null;
  onSelect: (category: Category | null) => void;
}

/** The chips wrap, because a sideways scroll would compete with the sheet's drag. */
function PickerFilters({ categories, selected, onSelect }: PickerFiltersProps): ReactElement {
  const { t } = useTranslation();
  const getCountLabel = useCategoryCountLabel();
  return (
    <Row wrap role="radiogroup">
      {categories.map((category) => (
        <Chip
          key={category}
          role="radio"
          label={[t(`common.categoryShort.${category}`), getCountLabel(category)].filter(Boolean).join(' ')}
          isSelected={category === selected}
          onPress={() => onSelect(category)}
        />
      ))}
      <Chip
        role="radio"
        icon="shopping-bag"
        label={t('material.picker.picked')}
        isSelected={selected === null}
        onPress={() => onSelect(null)}
      />
    </Row>
  );
}

const Picker = memo(function Picker({ store }: { store: PickerStore }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const hasPinnedFilters = useWindowDimensions().height >= MIN_PINNED_FILTERS_HEIGHT && !isStacked;
  const categories = useStore(
    store,
    useShallow(({ tasks }) => tasks.map((task) => task.category)),
  );
  const [category, setCategory] = useState(categories[0] ?? null);
  const [openItem, setOpenItem] = useState<CatalogItem | null>(null);

  const filters = <PickerFilters categories={categories} selected={category} onSelect={setCategory} />;
  // With large text or a short window, pinned filters and a pinned note would leave no room for the list.
  const listHeader = !hasPinnedFilters && (
    <>
      {filters}
      {isStacked && <Footnote text={t('material.picker.payLater')} />}
    </>
  );

  return (
    <>
      <Sheet height="tall" title={t('material.picker.title')} onClose={() => store.getState().onClose()}>
        {hasPinnedFilters && <Column style={styles.filters}>{filters}</Column>}
        {category ? (
          <PickerList
            key={category}
            store={store}
            category={category}
            header={listHeader}
            onOpen={setOpenItem}
          />
        ) : (
          <PickerSelection store={store} header={listHeader} />
        )}
        <PickerFooter store={store} category={category} />
      </Sheet>
      {openItem && (
        <Sheet title={localizeText(openItem.name)} onClose={() => setOpenItem(null)}>
          <MaterialPicture material={openItem} width="100%" height={200} isFullSize />
          <MaterialDetails item={openItem} />
          <PickerQuantity store={store} item={openItem} />
          <Button label={t('material.picker.backToList')} endIcon={null} onPress={() => setOpenItem(null)} />
        </Sheet>
      )}
    </>
  );
});

/** The task-filtered picker. `onChange` reports every stepper press; `onDone` is its pinned button. */
export function MaterialPickerSheet(props: PickerProps): ReactElement {
  return <Picker store={usePickerStore(props)} />;
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
});
