import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Actions. */
  children?: ReactNode;
}

/** An empty, error, offline, locked or finished state. */
export function StateView({ icon, tone = 'primary', title, message, children }: StateViewProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <Column align="center" justify="center" style={styles.illustration}>
        <View style={[styles.outerCircle, { backgroundColor }]} />
        <View style={[styles.innerCircle, { backgroundColor }]} />
        <Icon name={icon} size={46} color={tone} />
      </Column>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  illustration: { width: 148, height: 148 },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, opacity: 0.5 },
  innerCircle: { position: 'absolute', inset: 22, borderRadius: RADIUS.pill },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.sm },
});
