import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from '../../constants/theme';
import { useFontScale, useTheme } from '../../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { weight: defaultWeight, fontSize, lineHeight, letterSpacing } = TYPOGRAPHY[variant];
  // Android's own scaling applies maxFontSizeMultiplier to fontSize but not to lineHeight.
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  const metrics = { fontSize: fontSize * scale, lineHeight: lineHeight * scale, letterSpacing };
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        metrics,
        { color: colors[color], fontFamily, textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
