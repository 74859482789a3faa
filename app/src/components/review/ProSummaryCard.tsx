import { paths } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { mapResource } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { Card, CardsSkeleton, Divider, Icon, ResourceView, Text, Touchable } from '../ui';
import { ProFacts } from './ProFacts';
import { ProIdentity } from './ProIdentity';

/** A professional with live rating, verification badges and business details. It opens the profile. */
export function ProSummaryCard({ proId, children }: { proId: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = mapResource(useLiveDocument(paths.pro(proId)), (profile) => ({ profile }));
  return (
    <ResourceView resource={resource} skeleton={<CardsSkeleton cardCount={1} />}>
      {({ profile }) => (
        <Card>
          {profile ? (
            <Touchable onPress={() => navigation.navigate('ProProfile', { proId })}>
              <ProIdentity profile={profile} trailing={<Icon name="chevron-right" />} />
            </Touchable>
          ) : (
            <Text variant="title">{t('common.formerUser')}</Text>
          )}
          {children}
          {profile && (
            <>
              <Divider />
              <ProFacts profile={profile} />
            </>
          )}
        </Card>
      )}
    </ResourceView>
  );
}
