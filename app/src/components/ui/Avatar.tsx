import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({
  name,
  size = 48,
  isVerified,
}: {
  name: string;
  size?: number;
  isVerified?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <Text aria-hidden variant={size > 56 ? 'heading' : 'title'}>
        {Array.from(name)[0]}
      </Text>
      {isVerified && (
        <View role="img" aria-label={t('common.verified')} style={styles.mark}>
          <Icon name="check" size={11} color="onBrand" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.control,
  },
  mark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.successFill,
  },
}));
