import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/ui/typography';
import { Button, HeroCard, PendantLamp, Text } from '../../ui';

const MAX_LAMP_WIDTH = 116;
const LAMP_WIDTH_RATIO = 0.29;

export function NewRequestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lampWidth = Math.min(MAX_LAMP_WIDTH, useWindowDimensions().width * LAMP_WIDTH_RATIO);
  return (
    <HeroCard>
      {!useIsStacked() && (
        <View style={styles.lamp}>
          <PendantLamp width={lampWidth} />
        </View>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('request.home.heroCaption')}
      </Text>
      <Text variant="heading">{t('request.home.heroTitle')}</Text>
      <Button
        size="small"
        variant="brand"
        icon="plus"
        label={t('request.home.newRequest')}
        onPress={() => navigation.navigate('RequestWizard')}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  lamp: { position: 'absolute', top: 0, right: SPACE.sm },
  button: { alignSelf: 'flex-start', minHeight: 48, marginTop: SPACE.sm, paddingHorizontal: SPACE.xl },
});
