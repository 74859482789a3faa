import type { MediaKey } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/format';
import type { ProRecord } from '../../lib/pro/applicationDraft';
import { formatCategories, formatServiceArea } from '../../lib/pro/labels';
import { MediaImage } from '../media/MediaImage';
import { PhotoViewer } from '../media/PhotoViewer';
import {
  AdaptiveCell,
  AdaptiveRow,
  Card,
  Divider,
  Footnote,
  SectionTitle,
  Text,
  Touchable,
  ValueRow,
} from '../ui';
import { DecisionReason } from './DecisionReason';
import { ProIdentityRow } from './ProIdentityRow';
import { ProStatusBadge } from './ProStatusBadge';

const PREVIEW_HEIGHT = 120;

function DocumentPhoto({ label, mediaKey }: { label: string; mediaKey: MediaKey | null }): ReactElement {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);
  return (
    <AdaptiveCell gap="sm">
      <Text variant="secondaryStrong">{label}</Text>
      {mediaKey ? (
        <Touchable aria-label={label} onPress={() => setIsViewing(true)}>
          <MediaImage mediaKey={mediaKey} label="" width="100%" height={PREVIEW_HEIGHT} />
        </Touchable>
      ) : (
        <Footnote icon="trash-2" text={t('pro.queue.idDeleted')} />
      )}
      {mediaKey && isViewing && (
        <PhotoViewer
          photos={[{ mediaKey }]}
          initialIndex={0}
          label={label}
          onClose={() => setIsViewing(false)}
        />
      )}
    </AdaptiveCell>
  );
}

export function ApplicantDetails({ record }: { record: ProRecord }): ReactElement {
  const { t } = useTranslation();
  const { profile, credentials, area } = record;
  return (
    <>
      <Card>
        <ProIdentityRow profile={profile} trailing={<ProStatusBadge status={profile.status} />} />
        <Divider />
        <ValueRow label={t('pro.field.legalName')} value={credentials.legal_name} />
        <ValueRow label={t('pro.field.licenseNumber')} value={credentials.license_no} />
        <ValueRow
          label={t('pro.field.registrationNumber')}
          value={profile.registration_no ?? t('pro.notGiven')}
        />
        <ValueRow label={t('pro.verification.submitted')} value={formatDateTime(profile.submitted_at)} />
      </Card>
      <DecisionReason {...record} />
      <SectionTitle title={t('pro.queue.documents')} />
      <Card>
        <AdaptiveRow align="flex-start" gap="md">
          <DocumentPhoto label={t('pro.field.licensePhoto')} mediaKey={credentials.license_doc_key} />
          <DocumentPhoto label={t('pro.field.idPhoto')} mediaKey={credentials.id_doc_key} />
        </AdaptiveRow>
        <Footnote icon="zoom-in" text={t('pro.queue.checklist')} />
      </Card>
      <SectionTitle title={t('pro.settings.work')} />
      <Card>
        <ValueRow label={t('pro.field.area')} value={formatServiceArea(area)} />
        <ValueRow label={t('pro.field.categories')} value={formatCategories(profile.categories)} />
        {profile.introduction && (
          <>
            <Divider />
            <Text>{profile.introduction}</Text>
          </>
        )}
      </Card>
    </>
  );
}
