import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useClockTimeFormatter } from '@/hooks/use-time';
import { getTimeline } from '@/lib/sos-text';

interface TimelineProps {
  event: SosEvent;
}

export const Timeline = ({ event }: TimelineProps): ReactNode => {
  const { t } = useTranslation();
  const formatTime = useClockTimeFormatter();
  const sessionId = useAppStore('session', (state) => state.sessionId);
  const entries = getTimeline(t, event, sessionId);

  return (
    <Section title={t('timeline.title')}>
      <Card>
        <View role="list" className="px-3.5 py-2">
          {entries.map(({ time, text }, index) => {
            const isLast = index === entries.length - 1;
            return (
              <View key={index} accessible role="listitem" className="flex-row items-center gap-3">
                <View className="items-center self-stretch">
                  <View className={cn('w-0.5 flex-1', index > 0 && 'bg-outline')} />
                  <View
                    className={cn(
                      'h-2.5 w-2.5 rounded-full',
                      isLast ? 'bg-primary' : 'bg-control-outline'
                    )}
                  />
                  <View className={cn('w-0.5 flex-1', !isLast && 'bg-outline')} />
                </View>
                <Text size="sm" weight={isLast ? 'semibold' : 'regular'} className="flex-1 py-1.5">
                  {text}
                </Text>
                <Text isTabular size="hint" color="secondary">
                  {formatTime(time)}
                </Text>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
};
