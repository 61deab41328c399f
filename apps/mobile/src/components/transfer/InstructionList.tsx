import { RADIUS } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Card, Column, Row, Text } from '../common';

export function InstructionList({ instructions }: { instructions: readonly string[] }) {
  const styles = useStyles();
  return (
    <Card>
      {instructions.map((instruction, index) => (
        <Row key={instruction} accessible gap="md" align="flex-start">
          <Column align="center" justify="center" style={styles.number}>
            <Text variant="caption" weight={700} color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </Column>
          <Text>{instruction}</Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.primaryTint },
}));
