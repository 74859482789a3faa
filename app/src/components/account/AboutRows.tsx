import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../ui';

export function AboutRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('account.profile.about')}>
      <ListRow
        icon="help-circle"
        title={t('account.help.title')}
        onPress={() => navigation.navigate('Help')}
      />
      <ListRow
        icon="headphones"
        title={t('account.business.title')}
        onPress={() => navigation.navigate('Business')}
      />
      <ListRow
        icon="book-open"
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Policy', { document: 'terms' })}
      />
      <ListRow
        icon="lock"
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Policy', { document: 'privacy' })}
      />
      <ListRow
        icon="code"
        title={t('legal.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ListGroup>
  );
}
