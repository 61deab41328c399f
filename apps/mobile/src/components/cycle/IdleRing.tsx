import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Column, IconTile, Text, type IconName } from '../common';

interface IdleRingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Replaces the phase ring when there is no cycle day to display. */
export function IdleRing({ icon, tone, title, message }: IdleRingProps) {
  const styles = useStyles();
  return (
    <Column gap="md" align="center">
      <Column style={styles.disc}>
        <Column flex={1} gap="sm" align="center" justify="center" style={styles.track}>
          <IconTile icon={icon} tone={tone} size={56} />
          <Text role="heading" variant="subtitle" align="center" maxFontSizeMultiplier={1.1}>
            {title}
          </Text>
        </Column>
      </Column>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 244,
    height: 244,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  track: {
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    borderWidth: 16,
    borderColor: colors.border,
  },
  message: { paddingHorizontal: SPACING.lg },
}));
