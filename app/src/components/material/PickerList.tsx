import type { CatalogItem, Category } from '@bulbit/domain';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { GUTTER, SPACE } from '../../constants/layout';
import { getData } from '../../hooks/core/resource';
import { usePickerItems } from '../../hooks/material/usePickerItems';
import type { PickerStore } from '../../hooks/material/usePickerStore';
import { Column, Divider, EmptyState, Footnote, Notice, ResourceView } from '../ui';
import { PickerRow, PickerRowsSkeleton } from './PickerRow';

interface PickerListProps {
  store: PickerStore;
  category: Category;
  header: ReactNode;
  onOpen: (item: CatalogItem) => void;
}

export function PickerList({ store, category, header, onOpen }: PickerListProps): ReactElement {
  const { t } = useTranslation();
  const { resource, isCached, nextPage, loadMore } = usePickerItems(category);
  const needsDiagnosis = category === 'breaker_panel' || category === 'leakage_check';
  return (
    <BottomSheetFlatList
      data={getData(resource) ?? []}
      keyExtractor={(item: CatalogItem) => item.id}
      renderItem={({ item }: ListRenderItemInfo<CatalogItem>) => (
        <PickerRow store={store} item={item} onOpen={onOpen} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          {needsDiagnosis && (
            <Notice
              icon="tool"
              tone="warning"
              title={t('material.picker.adviceTitle')}
              text={t(`material.picker.advice.${category}`)}
            />
          )}
          {isCached && <Footnote icon="wifi-off" text={t('material.picker.cached')} />}
        </Column>
      }
      ListEmptyComponent={
        <ResourceView resource={resource} skeleton={<PickerRowsSkeleton rowCount={4} />}>
          {() => (
            <EmptyState
              illustration="leave_to_pro"
              title={t('material.picker.emptyTitle')}
              body={t('material.picker.emptyBody')}
            />
          )}
        </ResourceView>
      }
      ListFooterComponent={
        nextPage && <ResourceView resource={nextPage} skeleton={<PickerRowsSkeleton rowCount={1} />} />
      }
      onEndReached={loadMore}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
});
