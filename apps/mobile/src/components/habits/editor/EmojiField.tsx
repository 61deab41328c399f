import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, ScrollView } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import { playHaptic } from '../../../services/feedback/haptics';
import { Column, Row, SectionHeader, Touchable } from '../../common';
import type { HabitFieldProps } from './HabitFieldProps';

const TILE_SIZE = 50;
const EMOJI_ROWS = [
  ['🌱', '💧', '🌙', '🧘', '👟', '🍵', '🥗', '🍎', '🏊', '🚲', '🎨', '🎧', '🧹', '🐶', '💬', '⭐'],
  ['💊', '🛁', '📖', '📝', '💪', '😴', '🌞', '🧴', '🦷', '📵', '🍳', '💃', '🧠', '🌸', '🙏', '💜'],
];

export function EmojiField({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'emoji' });

  function selectEmoji(emoji: string) {
    playHaptic('selection');
    field.onChange(emoji);
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('habits.editor.emoji')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <Column
          role="radiogroup"
          aria-label={t('habits.editor.emoji')}
          gap="sm"
          style={styles.grid}
        >
          {EMOJI_ROWS.map((emojis, rowIndex) => (
            <Row key={rowIndex}>
              {emojis.map((emoji) => (
                <Touchable
                  key={emoji}
                  role="radio"
                  aria-checked={emoji === field.value}
                  onPress={() => selectEmoji(emoji)}
                  style={[styles.tile, emoji === field.value && styles.selected]}
                >
                  <NativeText allowFontScaling={false} style={styles.emoji}>
                    {emoji}
                  </NativeText>
                </Touchable>
              ))}
            </Row>
          ))}
        </Column>
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { marginHorizontal: -SPACING.lg },
  grid: { paddingHorizontal: SPACING.lg },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  emoji: { fontSize: 24 },
}));
