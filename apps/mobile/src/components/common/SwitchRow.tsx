import { Switch } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackColor = { false: colors.textMuted, true: colors.primary };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.label}
          style={{ alignSelf: 'center' }}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={trackColor}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}
