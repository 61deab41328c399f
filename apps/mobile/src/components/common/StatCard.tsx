import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFontScale } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MIN_WIDTH = 88;
const COMPACT_WINDOW_WIDTH = 360;

interface StatCardProps {
  value: string | number;
  unit?: string;
  label: string;
}

/** One figure in a wrapping `Row`. */
export function StatCard({ value, unit, label }: StatCardProps) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return (
    <Card style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}>
      <Column accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
        <Row gap="xs" align="baseline" wrap>
          <Text variant={width < COMPACT_WINDOW_WIDTH ? 'subtitle' : 'title'}>{value}</Text>
          {unit !== undefined && (
            <Text variant="caption" weight={600} color="textMuted">
              {unit}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignSelf: 'stretch', padding: SPACING.md, paddingRight: SPACING.xs },
});
