import { Fragment, type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from '../../map-view';
import { getCameraTarget } from './camera';

const CAMERA_ANIMATION_MS = 400;
const CIRCLE_FILL_ALPHA = '26';

interface MeasuredMapProps extends MapViewProps {
  layout: LayoutRectangle;
}

const MeasuredMap = ({
  markers,
  ownPosition,
  bounds,
  isFollowing,
  insets,
  isInteractive,
  colorScheme,
  onPan,
  onMarkerPress,
  layout,
}: MeasuredMapProps): ReactElement => {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, zoom } = getCameraTarget(bounds, {
    width: layout.width,
    height: layout.height - insets.top - insets.bottom,
  });

  useEffect(() => {
    if (!isReady || !isFollowing) return;
    mapRef.current?.animateCamera(
      { center: { latitude, longitude }, zoom },
      { duration: CAMERA_ANIMATION_MS }
    );
  }, [isReady, isFollowing, latitude, longitude, zoom, insets.top, insets.bottom]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={colorScheme}
      initialCamera={{ center: { latitude, longitude }, zoom, heading: 0, pitch: 0 }}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      showsUserLocation={ownPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // North stays at the top, to match the compass direction beside the distance.
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onPan();
      }}
    >
      {markers.map((marker) => {
        const coordinate = { latitude: marker.coordinates.lat, longitude: marker.coordinates.lng };
        return (
          <Fragment key={`${marker.kind}-${marker.id}`}>
            {marker.accuracyM !== null && (
              <Circle
                center={coordinate}
                radius={marker.accuracyM}
                strokeColor={marker.color}
                fillColor={`${marker.color}${CIRCLE_FILL_ALPHA}`}
              />
            )}
            <Marker
              coordinate={coordinate}
              pinColor={marker.color}
              title={marker.label}
              zIndex={marker.kind === 'person' ? 1 : 0}
              onPress={() => onMarkerPress?.(marker)}
            />
          </Fragment>
        );
      })}
    </MapView>
  );
};

/** Mounting this in a build without a Google Maps key crashes the process. */
export const GoogleMapView = (props: MapViewProps): ReactElement => {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {/* Android reads `userInterfaceStyle` only when it creates the map. */}
      {layout && <MeasuredMap key={props.colorScheme} {...props} layout={layout} />}
    </View>
  );
};
