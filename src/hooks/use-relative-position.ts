import { useTranslation } from 'react-i18next';

import { formatRelativePosition } from '@/lib/formatting';
import type { Coordinates } from '@/lib/geo';

import { useAppStore } from './use-app-store';

/** Returns the distance and direction from this phone, or null if either position is unknown. */
export const useRelativePosition = (target: Coordinates | null): string | null => {
  const { t } = useTranslation();
  return useAppStore(
    'location',
    ({ position }) => position && target && formatRelativePosition(t, position, target)
  );
};
