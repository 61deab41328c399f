import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING.sm } });
