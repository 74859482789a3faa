import { getServiceAreaCenter, proMachine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaMap } from '../../components/location/AreaMap';
import { OwnRecordView } from '../../components/pro/OwnRecordView';
import { ProIdentityRow } from '../../components/pro/ProIdentityRow';
import { ProStatusBadge } from '../../components/pro/ProStatusBadge';
import { Card, CardsSkeleton, Footnote, Header, ListGroup, ListRow, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import type { ProSettingName } from '../../constants/routes/pro';
import { useUser } from '../../hooks/core/useUser';
import { useProRecord } from '../../hooks/pro/useProRecord';
import { joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatCategories, formatServiceArea } from '../../lib/pro/labels';

export function ProSettingsScreen({ navigation }: ScreenProps<'ProSettings'>): ReactElement {
  const { t } = useTranslation();
  const resource = useProRecord(useUser().id);
  const openEditor = (setting: ProSettingName): void => navigation.navigate('ProSettingEditor', { setting });
  return (
    <Screen header={<Header title={t('pro.settings.title')} />}>
      <OwnRecordView resource={resource} skeleton={<CardsSkeleton />}>
        {({ profile, credentials, area }) => (
          <>
            <Card onPress={() => navigation.navigate('VerificationStatus')}>
              <ProIdentityRow profile={profile} trailing={<ProStatusBadge status={profile.status} />} />
            </Card>
            <AreaMap
              center={getServiceAreaCenter(area)}
              label={localizeText(area.district.name)}
              radiusKm={area.radius_km}
            />
            <ListGroup title={t('pro.settings.work')}>
              <ListRow
                icon="map-pin"
                title={t('pro.field.area')}
                description={formatServiceArea(area)}
                onPress={() => openEditor('area')}
              />
              <ListRow
                icon="tool"
                title={t('pro.field.categories')}
                description={formatCategories(profile.categories)}
                onPress={() => openEditor('categories')}
              />
              <ListRow
                icon="edit-3"
                title={t('pro.field.introduction')}
                description={profile.introduction ?? t('pro.notGiven')}
                onPress={() => openEditor('introduction')}
              />
            </ListGroup>
            {proMachine.canApply(profile.status, 'resubmit', 'pro') && (
              <>
                <ListGroup title={t('pro.verification.title')}>
                  <ListRow
                    icon="award"
                    title={t('pro.settings.licenseDetails')}
                    description={joinParts([credentials.legal_name, credentials.license_no])}
                    onPress={() => navigation.navigate('ProOnboarding')}
                  />
                </ListGroup>
                <Footnote text={t('pro.settings.reverificationNote')} />
              </>
            )}
          </>
        )}
      </OwnRecordView>
    </Screen>
  );
}
