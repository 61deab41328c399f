import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { usePlayerState } from '../../hooks/audio/usePlayerState';
import { createStyles } from '../../hooks/useTheme';
import { hideToast, type ToastContent } from '../../services/feedback/toast';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 76;
/** Also clears the mini player. */
const BOTTOM_OFFSET_WITH_PLAYER = 138;
const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

function ToastMessage({ message, kind = 'success', action }: ToastContent) {
  const styles = useStyles();

  function handleAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <Row style={styles.toast}>
      <Icon name={ICONS[kind]} color="background" />
      <Text variant="label" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text weight={800} color="primaryTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost() {
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = usePlayerState(({ track }) => (track ? BOTTOM_OFFSET_WITH_PLAYER : BOTTOM_OFFSET));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(useSafeAreaInsets().bottom, keyboardHeight) + offset}
      avoidKeyboard={false}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
