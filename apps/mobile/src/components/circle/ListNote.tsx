import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column, Icon, Text, type IconName } from '../common';

/** A short status below the last row of a list. */
export function ListNote({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Column gap="xs" align="center" style={styles.note}>
      <Icon name={icon} size={24} color="textMuted" />
      <Text variant="label" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.lg } });
