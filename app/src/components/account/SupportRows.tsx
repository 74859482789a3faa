import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/core/useServices';
import { openLink } from '../../lib/deviceActions';
import { ListGroup, ListRow } from '../ui';

export function SupportRows(): ReactElement {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useServices().business;

  function openUrl(url: string): void {
    openLink(url, t('account.business.openFailed'));
  }
  return (
    <ListGroup title={t('account.business.support')}>
      <ListRow
        icon="phone"
        title={t('account.business.call')}
        description={supportPhone}
        onPress={() => openUrl(`tel:${supportPhone.replace(/[^\d+]/g, '')}`)}
      />
      <ListRow
        icon="mail"
        title={t('account.business.email')}
        description={supportEmail}
        onPress={() => openUrl(`mailto:${supportEmail}`)}
      />
    </ListGroup>
  );
}
