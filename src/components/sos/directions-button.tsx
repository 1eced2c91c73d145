import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { useIsNarrow } from '@/hooks/use-window-class';

interface DirectionsButtonProps {
  sosId: string;
}

export const DirectionsButton = ({ sosId }: DirectionsButtonProps): ReactNode => {
  const { t } = useTranslation();
  const services = useServices();
  const isNarrow = useIsNarrow();
  const showToast = useToast();
  const [isOpening, setIsOpening] = useState(false);

  const openDirections = async (): Promise<void> => {
    setIsOpening(true);
    const result = await services.openDirections(sosId);
    setIsOpening(false);
    if (result === 'opened') return;
    showToast({
      title: t(`sos.directionsFailure.${result}.title`),
      body: t(`sos.directionsFailure.${result}.body`),
    });
  };

  return (
    <Button
      size="sm"
      icon={isNarrow ? undefined : Navigation}
      label={t('sos.directions')}
      isBusy={isOpening}
      onPress={() => void openDirections()}
    />
  );
};
