import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import type { PreferencesState } from '@/stores/preferences';

const THEME_OPTIONS = [
  { theme: 'system', icon: SunMoon },
  { theme: 'light', icon: Sun },
  { theme: 'dark', icon: Moon },
] as const;

interface ThemeSheetProps {
  onClose: () => void;
}

export const ThemeSheet = ({ onClose }: ThemeSheetProps): ReactNode => {
  const { t } = useTranslation();
  const { stores } = useServices();
  const selectedTheme = useAppStore('preferences', (state) => state.theme);

  const selectTheme = (theme: PreferencesState['theme']): void => {
    stores.preferences.setState({ theme });
    onClose();
  };

  return (
    <Sheet title={t('settings.theme')} onClose={onClose}>
      <View role="radiogroup">
        <Card>
          {THEME_OPTIONS.map(({ theme, icon }) => (
            <Pressable
              key={theme}
              role="radio"
              aria-checked={theme === selectedTheme}
              onPress={() => selectTheme(theme)}
            >
              <ListRow
                icon={icon}
                title={t(`settings.themes.${theme}`)}
                endIcon={theme === selectedTheme && <Icon as={Check} size={24} />}
              />
            </Pressable>
          ))}
        </Card>
      </View>
    </Sheet>
  );
};
