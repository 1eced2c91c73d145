import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useTheme } from '@/hooks/use-theme';
import { useIsCompact, useIsKeyboardConstrained } from '@/hooks/use-window-class';

import { Text } from './text';

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
);

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  description?: string;
}

/** A bottom sheet that is open while it is mounted. Pass it to `Screen` as `sheet`. */
export const Sheet = ({ title, onClose, children, description }: SheetProps): ReactNode => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isCompact = useIsCompact();
  const isKeyboardConstrained = useIsKeyboardConstrained();
  useBackHandler(onClose, useIsFocused());
  useAnnouncement(title);

  return (
    <View className="flex-1" onAccessibilityEscape={onClose}>
      <BottomSheet
        // VoiceOver cannot reach the children of an accessible view.
        accessible={false}
        enableBlurKeyboardOnGesture
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.card, borderRadius: 24 }}
        handleIndicatorStyle={{ backgroundColor: colors['control-outline'], width: 56 }}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-4 pt-2" style={{ paddingBottom }}>
            <View className="gap-1.5">
              <Text
                role="heading"
                size="xl"
                weight="bold"
                numberOfLines={isKeyboardConstrained ? 1 : 3}
              >
                {title}
              </Text>
              {description && !isKeyboardConstrained ? (
                <Text size={isCompact ? 'label' : 'base'} color="secondary">
                  {description}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};
