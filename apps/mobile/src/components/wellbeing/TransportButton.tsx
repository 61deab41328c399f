import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, Touchable, type IconName } from '../common';

interface TransportButtonProps {
  icon: IconName;
  label: string;
  loading?: boolean;
  onPress: () => void;
}

/** The large play or pause button of a player. */
export function TransportButton({ icon, label, loading = false, onPress }: TransportButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={loading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name={icon} size={30} color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
