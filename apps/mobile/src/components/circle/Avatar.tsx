import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, Icon, Text } from '../common';

const AVATAR_SIZE = 38;
const NAME_TONES = ['fertile', 'menstruation', 'warning', 'follicular', 'pms'] as const;

function getTone(characters: string[]) {
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'primary';
}

/** Every anonymous author (`name` is `null`) has the same avatar. */
export function Avatar({ name }: { name: string | null }) {
  const characters = Array.from(name ?? '');
  const tone = name === null ? 'primary' : getTone(characters);
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: AVATAR_SIZE,
        height: AVATAR_SIZE,
        borderRadius: RADIUS.pill,
        backgroundColor,
      }}
    >
      {name === null ? (
        <Icon name="eye-off" size={18} color={tone} />
      ) : (
        <Text weight={800} color={tone} maxFontSizeMultiplier={1.2}>
          {characters[0]?.toUpperCase()}
        </Text>
      )}
    </Column>
  );
}
