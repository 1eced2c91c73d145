import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useRefreshControlProps } from '@/hooks/use-refresh-control-props';

import { HistorySection } from './history-section';
import { SosCard } from './sos-card';

const getItemKey = (sosId: string): string => sosId;

const renderItem: ListRenderItem<string> = ({ item: sosId }) => (
  <Animated.View entering={FadeIn} exiting={FadeOut}>
    <View className="px-4 pb-3">
      <SosCard sosId={sosId} />
    </View>
  </Animated.View>
);

interface AlertListProps {
  sosIds: string[];
  header: ReactElement;
}

export const AlertList = ({ sosIds, header }: AlertListProps): ReactNode => {
  const paddingBottom = useBottomPadding();
  const refreshControlProps = useRefreshControlProps();

  return (
    <View className="flex-1">
      <FlashList
        data={sosIds}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        // By default, a new SOS would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="px-4" style={{ paddingBottom }}>
            <HistorySection />
          </View>
        }
      />
    </View>
  );
};
