import { Circle, Path, Svg } from 'react-native-svg';

import { LOGO_ACCENT_COLOR } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The logo for use on the brand gradient. */
export function Logo({ size = 96 }: { size?: number }) {
  const { onBrand } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={44} fill="none" stroke={onBrand} strokeWidth={6} />
      <Circle cx={61} cy={30} r={7.5} fill={LOGO_ACCENT_COLOR} />
      <Path d="M14.3 52C26 41 37 43 48 50S70 59 82 48A34 34 0 0 1 14.3 52Z" fill={onBrand} />
    </Svg>
  );
}
