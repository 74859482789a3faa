import { CATEGORIES, type Category } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller, EmptyState, IconButton, TextField } from '../ui';

interface CatalogFiltersProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  /** Null is every category. With undefined, a chip of `children` is selected. */
  category: Category | null | undefined;
  onSelectCategory: (category: Category | null) => void;
  /** Further chips. */
  children?: ReactNode;
}

export function CatalogFilters({
  searchText,
  onChangeSearchText,
  category,
  onSelectCategory,
  children,
}: CatalogFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        isLabelHidden
        icon="search"
        label={t('material.search.label')}
        placeholder={t('material.search.placeholder')}
        value={searchText}
        onChangeText={onChangeSearchText}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          searchText !== '' && (
            <IconButton
              icon="x"
              variant="plain"
              label={t('material.search.clear')}
              onPress={() => onChangeSearchText('')}
            />
          )
        }
      />
      <ChipScroller>
        {[null, ...CATEGORIES].map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option ? t(`common.categoryShort.${option}`) : t('common.all')}
            isSelected={option === category}
            onPress={() => onSelectCategory(option)}
          />
        ))}
        {children}
      </ChipScroller>
    </>
  );
}

export function NoSearchMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="empty_search"
      title={t('material.search.emptyTitle')}
      body={t('material.search.emptyBody')}
      action={{ label: t('material.shop.showAll'), onPress: onClear }}
    />
  );
}
