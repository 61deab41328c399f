import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws `children` above every view of the app, native modals included. */
export function WindowOverlay({ children }: { children: ReactNode }) {
  // iOS does not present a second Modal while a dialog or a share sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
