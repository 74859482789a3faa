import type { ProProfile } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ItemRow } from '../ui';

export function ProIdentityRow({
  profile,
  trailing,
}: {
  profile: ProProfile;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemRow
      leading={<Avatar name={profile.business_name} isVerified={profile.status === 'verified'} />}
      title={profile.business_name}
      description={t(`pro.licenseType.${profile.license_type}.title`)}
      trailing={trailing}
    />
  );
}
