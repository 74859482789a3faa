import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { TONES, type Tone } from '../../constants/colors';
import { ILLUSTRATIONS, type IllustrationName } from '../../constants/illustrations';
import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { Icon, type IconName } from './Icon';

function getTileStyle(size: number, backgroundColor: string): ViewStyle {
  return {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor,
  };
}

/** Its strokes are near-black, so it needs a light background in both themes. */
export const Illustration = memo(function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={ILLUSTRATIONS[name]} width={size} height={size} />
    </View>
  );
});

interface IllustrationTileProps {
  name: IllustrationName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IllustrationTile({ name, size = 52, style }: IllustrationTileProps): ReactElement {
  return (
    <View style={[getTileStyle(size, usePalette().tile), style]}>
      <Illustration name={name} size={Math.round(size * 0.78)} />
    </View>
  );
}

export function IconTile({
  name,
  tone,
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { foreground, background } = TONES[tone ?? 'neutral'];
  return (
    <View style={getTileStyle(size, usePalette()[background])}>
      <Icon name={name} size={Math.round(size * 0.46)} color={tone ? foreground : 'text'} />
    </View>
  );
}
