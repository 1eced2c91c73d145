import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';

const DOUBLE_TAP_INTERVAL_MS = 700;

interface ResponseButtonProps {
  sosId: string;
  isResponding: boolean;
}

/** "I'm responding", then "Arrived". Arrival is final, so a double tap must not trigger both. */
export const ResponseButton = ({ sosId, isResponding }: ResponseButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { actions, platform, playHaptic } = useServices();
  const [isArrivalBlocked, setIsArrivalBlocked] = useState(false);

  useEffect(() => {
    if (!isArrivalBlocked) return;
    return platform.scheduler.setTimeout(() => setIsArrivalBlocked(false), DOUBLE_TAP_INTERVAL_MS);
  }, [isArrivalBlocked, platform]);

  const startResponding = (): void => {
    playHaptic('success');
    setIsArrivalBlocked(true);
    actions.startResponding(sosId);
  };

  const markArrived = (): void => {
    playHaptic('success');
    actions.markArrived(sosId);
  };

  return isResponding ? (
    <Button
      variant="arrived"
      icon={MapPinCheck}
      label={t('actions.arrive')}
      isInputBlocked={isArrivalBlocked}
      className="flex-1"
      onPress={markArrived}
    />
  ) : (
    <Button
      variant="sos"
      label={t('actions.respond')}
      className="flex-1"
      onPress={startResponding}
    />
  );
};
