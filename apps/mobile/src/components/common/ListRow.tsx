import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../../constants/theme';
import { useFontScale } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this scale, an icon and a value beside the label would leave it no room. */
const LARGE_FONT_SCALE = 1.3;

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  tone,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const isTextLarge = useFontScale() > LARGE_FONT_SCALE;
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <Column flex={1}>
        <Text weight={600}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {value !== undefined && isTextLarge && (
          <Text variant="label" color="textMuted">
            {value}
          </Text>
        )}
      </Column>
      {value !== undefined && !isTextLarge && (
        <Text
          variant="label"
          color="textMuted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '45%' },
});
