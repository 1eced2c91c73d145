import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/hooks/use-window-class';

const VIEW_OPTIONS = [
  { mode: 'list', icon: ListIcon },
  { mode: 'map', icon: MapIcon },
] as const;

export type ViewMode = (typeof VIEW_OPTIONS)[number]['mode'];

interface AlertsToolbarProps {
  alertCount: number;
  viewMode: ViewMode;
  onViewModeChange: (viewMode: ViewMode) => void;
}

export const AlertsToolbar = ({
  alertCount,
  viewMode,
  onViewModeChange,
}: AlertsToolbarProps): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text role="heading" size="xl" weight="bold">
        {t('duty.alertCount', { count: alertCount })}
      </Text>
      <View role="tablist" className="flex-row rounded-xl bg-muted">
        {VIEW_OPTIONS.map(({ mode, icon }) => {
          const isSelected = mode === viewMode;
          const color = isSelected ? 'foreground' : 'secondary';
          return (
            <Pressable
              key={mode}
              role="tab"
              aria-selected={isSelected}
              className="p-1"
              onPress={() => onViewModeChange(mode)}
            >
              <View
                className={cn(
                  'grow flex-row items-center gap-1.5 rounded-lg border px-3',
                  isSelected ? 'border-control-outline bg-card' : 'border-muted'
                )}
              >
                {!isCompact && <Icon as={icon} color={color} size={17} />}
                <Text size="label" weight="semibold" color={color}>
                  {t(`duty.${mode}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};
