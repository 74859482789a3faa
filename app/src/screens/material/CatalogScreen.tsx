import type { Category } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogFilters, NoSearchMatches } from '../../components/material/CatalogFilters';
import { CatalogRow } from '../../components/material/CatalogRow';
import { Chip, EmptyState, IconButton, PagedList, Screen, TabHeader } from '../../components/ui';
import { useCatalogList } from '../../hooks/material/useCatalogList';
import { useCatalogView } from '../../hooks/material/useCatalogView';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { searchText, setSearchText, filter, setFilter } = useCatalogView<Category | 'unavailable'>();
  const showsUnavailable = filter === 'unavailable';
  const materials = useCatalogList(
    showsUnavailable ? { isAvailable: false } : { category: filter ?? undefined },
    searchText,
  );
  const createAction = {
    label: t('material.catalog.create'),
    onPress: () => navigation.navigate('MaterialEditor'),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('material.catalog.title')}>
          <IconButton icon="plus" variant="primary" {...createAction} />
        </TabHeader>
      }
    >
      <PagedList
        resource={materials}
        renderItem={(material) => <CatalogRow material={material} />}
        header={
          <CatalogFilters
            searchText={searchText}
            onChangeSearchText={setSearchText}
            category={showsUnavailable ? undefined : filter}
            onSelectCategory={setFilter}
          >
            <Chip
              role="radio"
              label={t('material.catalog.unavailable')}
              isSelected={showsUnavailable}
              onPress={() => setFilter('unavailable')}
            />
          </CatalogFilters>
        }
        empty={
          searchText ? (
            <NoSearchMatches onClear={() => setFilter(null)} />
          ) : (
            <EmptyState
              illustration="materials_box"
              title={t('material.catalog.emptyTitle')}
              body={t('material.catalog.emptyBody')}
              action={createAction}
            />
          )
        }
      />
    </Screen>
  );
}
