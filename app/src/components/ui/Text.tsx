import { omit } from 'es-toolkit/object/omit';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import type { TypeVariant } from '../../constants/typography';
import { usePalette } from '../../hooks/ui/theme';
import { useTypeStyle } from '../../hooks/ui/typography';
import { bindWords } from './bindWords';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a row, and wraps in it. */
  grow?: boolean;
  /** Inside another `Text`, whose line height it keeps. */
  isInline?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  isInline,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const type = useTypeStyle(variant);
  const palette = usePalette();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      style={[
        isInline ? omit(type.style, ['lineHeight']) : type.style,
        { color: palette[color], textAlign: align },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? bindWords(children) : children}
    </NativeText>
  );
}
