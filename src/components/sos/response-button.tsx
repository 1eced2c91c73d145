import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';

interface ResponseButtonProps {
  sosId: string;
  isResponding: boolean;
}

/** "I'm responding", then "Arrived". */
export const ResponseButton = ({ sosId, isResponding }: ResponseButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { actions, playHaptic } = useServices();

  const startResponding = (): void => {
    playHaptic('success');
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
