import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/platform/map-view';

/** Exposes its props on the element with the test id "map", and each marker as "Pin: <label>". */
export const StubMap = (props: MapViewProps) => (
  <View testID="map" {...props}>
    {props.markers.map((marker) => (
      <Pressable
        key={marker.id}
        aria-label={`Pin: ${marker.label}`}
        onPress={() => props.onMarkerPress?.(marker)}
      />
    ))}
  </View>
);
