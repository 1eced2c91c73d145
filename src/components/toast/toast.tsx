import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ToastMessage } from '@/hooks/use-toast';
import { useIsNarrow } from '@/hooks/use-window-class';

interface ToastProps extends ToastMessage {
  onDismiss: () => void;
  /** The number of messages queued behind this one. */
  queuedCount?: number;
}

export const Toast = ({ title, body, onDismiss, queuedCount = 0 }: ToastProps): ReactNode => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title}. ${body}`);

  return (
    <View className="absolute left-3 right-3" style={{ top: insets.top + 4 }}>
      <Animated.View entering={FadeInUp}>
        <View className="flex-row items-start rounded-xl border border-page bg-primary pl-3.5">
          {!isNarrow && (
            <View className="pr-3 pt-3.5">
              <Icon as={CircleAlert} color="on-primary" />
            </View>
          )}
          <ScrollView className="max-h-64 flex-1" contentContainerClassName="py-3.5">
            <View accessible role="alert" className="gap-0.5">
              <Text size="label" weight="semibold" color="on-primary">
                {title}
              </Text>
              <Text selectable size="label" color="on-primary">
                {body}
              </Text>
              {queuedCount > 0 && (
                <Text size="hint" weight="semibold" color="on-primary" className="pt-1">
                  {t('toast.moreCount', { count: queuedCount })}
                </Text>
              )}
            </View>
          </ScrollView>
          <IconButton
            icon={X}
            variant="plain"
            color="on-primary"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      </Animated.View>
    </View>
  );
};
