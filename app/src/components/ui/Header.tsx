import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { getLanguage } from '../../lib/i18n';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title?: ReactNode;
  /** Defaults to the previous screen. */
  onBack?: () => void;
  /** An `IconButton`. */
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
      <Column grow align="center">
        {typeof title === 'string' ? (
          <Text role="heading" variant="barTitle" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  caption?: string;
  /** Keeps the text face in English, for a title that can hold Hangul such as a name. */
  hasUserText?: boolean;
  children?: ReactNode;
}

/** The large title of a tab, with `IconButton`s as children. */
export function TabHeader({ title, caption, hasUserText, children }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Column grow>
        {caption && (
          <Text variant="barNote" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        )}
        <Text
          role="heading"
          numberOfLines={2}
          variant={getLanguage() === 'en' && !hasUserText ? 'wordmark' : 'heading'}
        >
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Row style={styles.section}>
      <Text grow role="heading" variant="section">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET + SPACE.sm + SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  action: { minWidth: TOUCH_TARGET },
  section: { paddingTop: SPACE.md },
});
