import { type ReactNode, useContext, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IsCoveredContext } from '@/hooks/use-announcement';

import { TouchBlocker } from './touch-blocker';

interface OverlayHostProps {
  overlay: ReactNode;
  children: ReactNode;
}

/**
 * Draws `overlay` above `children` and hides them from screen readers. They stay mounted, so typed
 * text survives. A native modal is not used, because iOS refuses to present one above another.
 */
export const OverlayHost = ({ overlay, children }: OverlayHostProps): ReactNode => {
  const hasOverlay = Boolean(overlay);
  const isCovered = useContext(IsCoveredContext);

  useEffect(() => {
    if (hasOverlay) Keyboard.dismiss();
  }, [hasOverlay]);

  return (
    <View className="flex-1">
      <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
        <IsCoveredContext value={isCovered || hasOverlay}>{children}</IsCoveredContext>
      </View>
      {hasOverlay && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      )}
      <TouchBlocker key={String(hasOverlay)} />
    </View>
  );
};
