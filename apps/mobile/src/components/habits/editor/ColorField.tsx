import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HABIT_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { playHaptic } from '../../../services/feedback/haptics';
import { Column, Icon, SectionHeader, Touchable } from '../../common';
import type { HabitFieldProps } from './HabitFieldProps';

// A narrow screen wraps between the groups, which keeps the rows equal.
const COLOR_GROUPS = [HABIT_COLORS.slice(0, 4), HABIT_COLORS.slice(4)];

export function ColorField({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'color' });
  const colorNames = t('habits.editor.colors', { returnObjects: true });

  function selectColor(color: string) {
    playHaptic('selection');
    field.onChange(color);
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('habits.editor.color')} />
      <View role="radiogroup" aria-label={t('habits.editor.color')} style={styles.groups}>
        {COLOR_GROUPS.map((colors, groupIndex) => (
          <View key={groupIndex} style={styles.group}>
            {colors.map((color) => (
              <Touchable
                key={color}
                role="radio"
                aria-label={colorNames[HABIT_COLORS.indexOf(color)]}
                aria-checked={color === field.value}
                onPress={() => selectColor(color)}
                style={[styles.option, color === field.value && { borderColor: color }]}
              >
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {color === field.value && <Icon name="checkmark" color="onBrand" />}
                </View>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
