import type { Category } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, Sheet } from '../ui';

interface CategorySheetProps {
  categories: Category[];
  selected: Category | null;
  onSelect: (category: Category | null) => void;
  onClose: () => void;
}

export function CategorySheet({ categories, selected, onSelect, onClose }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('pro.feed.categoryTitle')} onClose={onClose}>
      {[null, ...categories].map((category) => (
        <ChoiceRow
          key={category ?? 'all'}
          illustration={category ? `task_${category}` : 'role_pro'}
          title={category ? t(`common.category.${category}`) : t('pro.feed.allCategories')}
          isSelected={category === selected}
          onPress={() => {
            onSelect(category);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
