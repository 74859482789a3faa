import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { TypeVariant } from '../../constants/typography';
import { useLineHeight } from '../../hooks/ui/typography';
import { Icon } from './Icon';

/** An icon centered on the first line of the adjacent `variant` text, at every text size. */
export function LineIcon({
  variant = 'secondary',
  ...props
}: ComponentProps<typeof Icon> & { variant?: TypeVariant }): ReactElement {
  return (
    <View style={{ height: useLineHeight(variant), justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
