import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';

import { AlarmSection } from './alarm-section';
import { LabelSheet } from './label-sheet';
import { SignOutSheet } from './sign-out-sheet';
import { ThemeSheet } from './theme-sheet';

type SheetName = 'label' | 'theme' | 'signOut';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { config } = useServices();
  const communityName = useAppStore('session', (state) => state.communityName);
  const deviceLabel = useAppStore('preferences', (state) => state.deviceLabel);
  const theme = useAppStore('preferences', (state) => state.theme);
  const labelForm = useForm({ defaultValues: { label: deviceLabel ?? '' } });
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  const closeSheet = (): void => setSheetName(null);
  const sheets: Record<SheetName, ReactNode> = {
    label: <LabelSheet form={labelForm} onClose={closeSheet} />,
    theme: <ThemeSheet onClose={closeSheet} />,
    signOut: <SignOutSheet onClose={closeSheet} />,
  };

  return (
    <Screen sheet={sheetName && sheets[sheetName]}>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="grow">
        <View className="grow gap-3 px-4 pb-2">
          <Section title={communityName}>
            <Card>
              <ListRow
                icon={Tag}
                title={t('guardLabel.title')}
                description={deviceLabel ?? t('guardLabel.notSet')}
                onPress={() => setSheetName('label')}
              />
            </Card>
          </Section>
          <AlarmSection />
          <Section title={t('settings.displaySection')}>
            <Card>
              <ListRow
                icon={SunMoon}
                title={t('settings.theme')}
                accessory={<Text color="secondary">{t(`settings.themes.${theme}`)}</Text>}
                onPress={() => setSheetName('theme')}
              />
            </Card>
          </Section>
        </View>
        <Footer>
          <Button
            variant="destructive"
            icon={LogOut}
            label={t('signOut.action')}
            onPress={() => setSheetName('signOut')}
          />
          <Text size="sm" color="secondary" className="text-center">
            {t('app.version', { version: config.appVersion })}
          </Text>
        </Footer>
      </ScrollView>
    </Screen>
  );
};
