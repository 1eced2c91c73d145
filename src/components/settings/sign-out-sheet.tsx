import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';

interface SignOutSheetProps {
  onClose: () => void;
}

export const SignOutSheet = ({ onClose }: SignOutSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { session } = useServices();
  const unsentCount = useAppStore('actionQueue', (state) => state.actions.length);

  return (
    <Sheet title={t('signOut.title')} description={t('signOut.body')} onClose={onClose}>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('connection.unsentCount', { count: unsentCount })}
          body={t('signOut.unsentBody', { count: unsentCount })}
        />
      )}
      <Button
        variant="destructive"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={session.signOut}
      />
      <Button label={t('signOut.cancel')} onPress={onClose} />
    </Sheet>
  );
};
