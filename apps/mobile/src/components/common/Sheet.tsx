import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { hideToast } from '../../services/feedback/toast';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetRegistrationContext } from './SheetProvider';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called after a drag, a backdrop tap, the close button or Android back. */
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet ... />}`. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const registerSheet = use(SheetRegistrationContext);

  useEffect(() => registerSheet?.(), [registerSheet]);

  useEffect(() => {
    hideToast();
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss() {
    // The library also reports the dismissal that follows unmounting, when the ref is null.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACING.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row justify="space-between">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => sheetRef.current?.dismiss()}
            />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
