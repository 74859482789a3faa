import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import type { TypeVariant } from '../../constants/typography';
import { usePalette, useSurfaceScheme } from '../../hooks/ui/theme';
import { useTypeStyle } from '../../hooks/ui/typography';

interface SheetInputState {
  hasTypedText: boolean;
  setHasTypedText: (hasTypedText: boolean) => void;
}

/** Null outside a `Sheet`. */
export const SheetInputContext = createContext<SheetInputState | null>(null);

export interface TextInputProps extends NativeTextInputProps {
  variant?: TypeVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. In a sheet it makes the sheet follow the keyboard. */
export function TextInput({ variant = 'body', style, onChangeText, ...props }: TextInputProps): ReactElement {
  const palette = usePalette();
  const {
    style: { lineHeight, ...fontStyle },
    maxFontSizeMultiplier,
  } = useTypeStyle(variant);
  const sheet = use(SheetInputContext);
  const Input = (sheet ? BottomSheetTextInput : NativeTextInput) as typeof NativeTextInput;
  return (
    <Input
      keyboardAppearance={useSurfaceScheme()}
      placeholderTextColor={palette.textSecondary}
      onChangeText={(text) => {
        sheet?.setHasTypedText(true);
        onChangeText?.(text);
      }}
      cursorColor={palette.text}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A line height moves the text of a single-line input off center on iOS.
      style={[
        fontStyle,
        { color: palette.text, paddingVertical: 0, paddingHorizontal: 0, minWidth: 0 },
        props.multiline && { lineHeight },
        style,
      ]}
      {...props}
    />
  );
}
