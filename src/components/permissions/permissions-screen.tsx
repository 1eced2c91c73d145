import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/hooks/use-app-store';
import { getPermissionText } from '@/lib/permission-text';
import type { PermissionStatus } from '@/platform/permissions';
import { isPermissionMissing } from '@/stores/device';

import { PermissionRow } from './permission-row';
import { PermissionsHeader } from './permissions-header';

const renderRow = (status: PermissionStatus): ReactNode => (
  <PermissionRow key={status.id} status={status} />
);

export const PermissionsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const statuses = useAppStore('device', (state) => state.permissions);
  const missingStatuses = statuses.filter(isPermissionMissing);
  const grantedStatuses = statuses.filter(({ state }) => state === 'granted');
  const unavailableStatus = statuses.find(({ state }) => state === 'unavailable');
  const isComplete = missingStatuses.length === 0;

  return (
    <Screen>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <PermissionsHeader statuses={statuses} />
        {!isComplete && <Card>{missingStatuses.map(renderRow)}</Card>}
        {unavailableStatus && (
          <Banner tone="warning" icon={BellRing} {...getPermissionText(t, unavailableStatus)} />
        )}
        {grantedStatuses.length > 0 && (
          <Section title={t('permissions.allowed')}>
            <Card>{grantedStatuses.map(renderRow)}</Card>
          </Section>
        )}
      </ScrollView>
      <Footer className="border-t border-outline">
        <Button
          variant={isComplete ? 'primary' : 'outline'}
          label={t(isComplete ? 'permissions.done' : 'permissions.continue')}
          onPress={() => router.back()}
        />
      </Footer>
    </Screen>
  );
};
