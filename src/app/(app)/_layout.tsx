import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoteDraftsContext } from '@/hooks/use-note-drafts';

/** Keeps Duty home at the bottom of the stack, after a deep link too. */
export const unstable_settings = { anchor: 'index' };

/** From iOS 26, a swipe anywhere goes back by default, which conflicts with panning the map. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SignedInLayout = (): ReactNode => {
  const [noteDrafts] = useState(() => new Map<string, string>());
  return (
    <NoteDraftsContext value={noteDrafts}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </NoteDraftsContext>
  );
};

export default SignedInLayout;
