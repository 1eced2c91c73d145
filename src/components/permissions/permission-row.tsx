import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/hooks/use-services';
import { getPermissionText } from '@/lib/permission-text';
import type { PermissionStatus } from '@/platform/permissions';

const PERMISSION_ICONS: Record<PermissionStatus['id'], LucideIcon> = {
  notifications: Bell,
  doNotDisturb: Moon,
  criticalAlerts: BellRing,
  fullScreenAlarm: Smartphone,
  battery: BatteryCharging,
  location: MapPin,
};

interface PermissionRowProps {
  status: PermissionStatus;
}

export const PermissionRow = ({ status }: PermissionRowProps): ReactNode => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { title, body } = getPermissionText(t, status);
  const rowProps = { icon: PERMISSION_ICONS[status.id], title, description: body };

  if (status.state === 'granted') {
    return <ListRow {...rowProps} endIcon={<Icon as={CircleCheck} color="success" size={24} />} />;
  }

  const setting = t(`permissions.items.${status.id}.name`);
  return (
    <ListRow
      {...rowProps}
      tone="warning"
      accessory={
        <Button
          size="sm"
          label={t('permissions.fix')}
          accessibilityLabel={t('permissions.fixSetting', { setting })}
          onPress={() => void permissions.requestFix(status)}
        />
      }
    />
  );
};
