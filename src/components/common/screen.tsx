import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/overlay-host';
import { TouchBlocker } from '@/components/ui/touch-blocker';
import { useAppStore } from '@/hooks/use-app-store';

import { UnlockPrompt } from './unlock-prompt';

interface ScreenProps {
  children: ReactNode;
  /** The open bottom sheet, if any. */
  sheet?: ReactNode;
  isAllowedWhileLocked?: boolean;
  isUnderStatusBar?: boolean;
}

/** The root of every route. Over the lock screen, it covers its content with the unlock prompt. */
export const Screen = ({
  children,
  sheet,
  isAllowedWhileLocked = false,
  isUnderStatusBar = false,
}: ScreenProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLocked = useAppStore('device', (state) => state.isLocked);

  return (
    <OverlayHost overlay={isLocked && !isAllowedWhileLocked && <UnlockPrompt />}>
      <OverlayHost overlay={sheet}>
        <View className="flex-1 bg-page" style={{ paddingTop: isUnderStatusBar ? 0 : insets.top }}>
          {children}
        </View>
        {isFocused && <TouchBlocker />}
      </OverlayHost>
    </OverlayHost>
  );
};
