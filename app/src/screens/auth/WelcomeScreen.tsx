import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AdaptiveCell,
  AdaptiveRow,
  Button,
  Column,
  DarkSurface,
  Divider,
  Entrance,
  PendantLamp,
  Text,
} from '../../components/ui';
import { PALETTES } from '../../constants/colors';
import { CONTENT_COLUMN, GUTTER, SPACE } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';

const STEPS = ['request', 'compare', 'pay'] as const;
const TALL_SCREEN_HEIGHT = 740;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isTall = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const lampWidth = isTall ? 240 : 130;

  return (
    <DarkSurface>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.page}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={[styles.top, { minHeight: lampWidth * 1.2, paddingTop: insets.top + SPACE.lg }]}>
            <Entrance fromY={-SPACE.xxl} style={styles.lamp}>
              <PendantLamp width={lampWidth} />
            </Entrance>
            <Text variant="wordmark">
              BULBIT
              <Text isInline variant="wordmark" color="brand">
                .
              </Text>
            </Text>
          </View>
          <Entrance fromY={SPACE.lg} style={{ gap: isTall ? SPACE.xxxl : SPACE.lg }}>
            <Column gap="md">
              <Text role="heading" variant={isTall ? 'display' : 'question'}>
                {t('auth.welcome.headline')}
                <Text isInline variant={isTall ? 'display' : 'question'} color="brand">
                  .
                </Text>
              </Text>
              <Text color="textSecondary">{t('auth.welcome.body')}</Text>
            </Column>
            <Column gap="lg">
              <Divider />
              <AdaptiveRow align="flex-start">
                {STEPS.map((step, index) => (
                  <AdaptiveCell key={step} gap="xxs">
                    <Text aria-hidden variant="mono" color="brand">{`0${index + 1}`}</Text>
                    <Text variant="bodyStrong">{t(`auth.welcome.steps.${step}`)}</Text>
                  </AdaptiveCell>
                ))}
              </AdaptiveRow>
            </Column>
          </Entrance>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom, paddingTop: isTall ? SPACE.xxl : SPACE.sm }]}>
          <Button
            label={t('auth.welcome.start')}
            haptic="step"
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTES.dark.page },
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  top: { flexGrow: 1 },
  lamp: { position: 'absolute', top: 0, right: -SPACE.sm },
  footer: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
});
