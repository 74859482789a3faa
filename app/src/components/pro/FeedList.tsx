import { LIMITS, type Category } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { useFeed } from '../../hooks/pro/useFeed';
import type { ProRecord } from '../../lib/pro/applicationDraft';
import { NextVisitCard } from '../job/NextVisitCard';
import { PushPermissionCard } from '../notification/PushPermissionCard';
import { Button, Chip, Column, EmptyState, PagedList, Row } from '../ui';
import { CategorySheet } from './CategorySheet';
import { FeedCard } from './FeedCard';
import { RadiusSheet } from './RadiusSheet';

/** The requests that match a verified professional, under their filters. */
export function FeedList({ record }: { record: ProRecord }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { profile, area } = record;
  const [openSheet, setOpenSheet] = useState<'radius' | 'category' | null>(null);
  const [chosenCategory, setChosenCategory] = useState<Category | null>(null);
  const category = chosenCategory && profile.categories.includes(chosenCategory) ? chosenCategory : null;
  const { requests, refresh, retryNextPage } = useFeed(record, category);
  const closeSheet = (): void => setOpenSheet(null);

  const emptyAction = category
    ? { label: t('pro.feed.showAllCategories'), onPress: () => setChosenCategory(null) }
    : {
        label: t(area.radius_km < LIMITS.maxRadiusKm ? 'pro.feed.widenArea' : 'pro.feed.changeArea'),
        onPress: () => setOpenSheet('radius'),
      };

  return (
    <>
      <PagedList
        resource={requests}
        refresh={refresh}
        renderItem={(request, index) => (
          <Column gap="md">
            <FeedCard request={request} now={now} />
            {/* Above the list, the prompt would push every request off a small screen. */}
            {index === 0 && <PushPermissionCard reason="requests" />}
          </Column>
        )}
        header={
          <>
            <NextVisitCard />
            <Row wrap>
              <Chip
                isSelected
                icon="map-pin"
                label={t('pro.area.within', { km: area.radius_km })}
                onPress={() => setOpenSheet('radius')}
              />
              {profile.categories.length > 1 && (
                <Chip
                  icon="sliders"
                  isSelected={category !== null}
                  label={category ? t(`common.category.${category}`) : t('pro.feed.allCategories')}
                  onPress={() => setOpenSheet('category')}
                />
              )}
            </Row>
          </>
        }
        empty={
          <>
            <EmptyState
              illustration="empty_feed"
              title={t('pro.feed.empty')}
              body={t('pro.feed.emptyBody')}
              action={emptyAction}
            />
            <PushPermissionCard reason="requests" />
          </>
        }
        footer={
          retryNextPage && (
            <Button
              variant="soft"
              icon="refresh-cw"
              label={t('pro.feed.retryNextPage')}
              onPress={retryNextPage}
            />
          )
        }
      />
      {openSheet === 'radius' && <RadiusSheet area={area} onClose={closeSheet} />}
      {openSheet === 'category' && (
        <CategorySheet
          categories={profile.categories}
          selected={category}
          onSelect={setChosenCategory}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
