import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE } from '../../constants/layout';
import type { PagedResource } from '../../hooks/core/resource';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { ResourceView } from './ResourceView';
import { CardsSkeleton } from './Skeleton';

interface PagedListProps<T> {
  resource: PagedResource<T>;
  renderItem: (item: T, index: number) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

/** A list with every state of its read. It goes in a `Screen` with `isScrollable={false}`. */
export function PagedList<T extends { id: string }>({
  resource,
  renderItem,
  empty,
  header,
  footer,
  skeleton = <CardsSkeleton />,
  refresh,
}: PagedListProps<T>): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={resource.status === 'ready' ? resource.data : []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <ResourceView resource={resource} skeleton={skeleton}>
          {() => (resource.hasMore ? null : empty)}
        </ResourceView>
      }
      ListFooterComponent={<>{resource.hasMore ? <CardsSkeleton cardCount={1} /> : footer}</>}
      // A covered list has no height, so it reaches its end again after every page.
      onEndReached={() => navigation.isFocused() && resource.loadMore()}
      refreshing={refresh?.isRefreshing}
      onRefresh={refresh?.onRefresh}
      // New rows arrive at the top, and must show there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  item: { paddingBottom: SPACE.md },
});
