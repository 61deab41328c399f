import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = 3_500;
const VISIBLE_WITH_ACTION_MS = 7_000;

export interface ToastContent {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
