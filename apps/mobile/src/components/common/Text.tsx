import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { TYPOGRAPHY, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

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
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { weight: defaultWeight, ...metrics } = TYPOGRAPHY[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        metrics,
        { color: colors[color], fontFamily, textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
