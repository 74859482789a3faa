import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../../constants/layout';
import { Row, Text, Touchable } from '../ui';

/** For the screens that have no settings to reach the documents from. It sits at the end of the content. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    { label: t('legal.terms.title'), open: () => navigation.navigate('Policy', { document: 'terms' }) },
    { label: t('legal.privacy.title'), open: () => navigation.navigate('Policy', { document: 'privacy' }) },
    { label: t('legal.licenses.title'), open: () => navigation.navigate('Licenses') },
    { label: t('account.business.link'), open: () => navigation.navigate('Business') },
  ];
  return (
    <Row wrap gap="xxs" justify="center" style={styles.links}>
      {links.map(({ label, open }) => (
        <Touchable key={label} role="link" onPress={open} style={styles.link}>
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: 'auto' },
  link: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: SPACE.xs },
  label: { textDecorationLine: 'underline' },
});
