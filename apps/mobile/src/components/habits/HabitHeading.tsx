import type { Habit } from '@tidelle/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { Column, Row, Text } from '../common';

interface HabitHeadingProps {
  habit: Pick<Habit, 'name' | 'emoji' | 'color'>;
  description: string;
  /** The title of a screen. */
  large?: boolean;
  /** Trailing content. */
  children?: ReactNode;
}

export function HabitHeading({ habit, description, large = false, children }: HabitHeadingProps) {
  const size = large ? 56 : 44;
  return (
    <Row gap="md">
      <View
        aria-hidden
        style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
      >
        <View style={[styles.tint, { backgroundColor: habit.color }]} />
        <NativeText allowFontScaling={false} style={{ fontSize: size / 2 }}>
          {habit.emoji}
        </NativeText>
      </View>
      <Column flex={1}>
        {large ? (
          <Text role="heading" variant="subtitle">
            {habit.name}
          </Text>
        ) : (
          <Text weight={700}>{habit.name}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0, opacity: 0.17 },
});
