import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoteDraftsContext } from '@/hooks/use-note-drafts';

/** Keeps Duty home at the bottom of the stack, after a deep link too. */
export const unstable_settings = { anchor: 'index' };

const SignedInLayout = (): ReactNode => {
  const [noteDrafts] = useState(() => new Map<string, string>());
  return (
    <NoteDraftsContext value={noteDrafts}>
      <Stack screenOptions={{ headerShown: false }} />
    </NoteDraftsContext>
  );
};

export default SignedInLayout;
