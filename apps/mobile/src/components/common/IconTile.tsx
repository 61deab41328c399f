import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: IconTileProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </Column>
  );
}
