import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
}

export function ProgressBar({ label, progress, color }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
