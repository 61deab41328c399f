import { useSession } from '../../hooks/auth/useSession';
import { useTheme } from '../../hooks/useTheme';
import { Column, IconTile, Text } from '../common';

/** The first character of the display name, or an icon without one. */
export function ProfileAvatar({ large = false }: { large?: boolean }) {
  const backgroundColor = useTheme().colors.primaryTint;
  const [initial] = Array.from(useSession().account?.displayName ?? '');
  const size = large ? 88 : 52;
  if (initial === undefined) return <IconTile icon="person" size={size} />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Text variant={large ? 'headline' : 'subtitle'} color="primary" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
