import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps) {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ wrap = false, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
