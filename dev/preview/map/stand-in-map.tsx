import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES } from '@/lib/theme';
import type { MapMarker, MapViewProps } from '@/platform/map-view';

import { createProjection, type Point, type Size } from './projection';
import { StreetBackground } from './street-background';

const PIN_PATH = 'M0 0C-5-9-15-17-15-27A15 15 0 0 1 15-27C15-17 5-9 0 0Z';
const { 'on-fill': STROKE_COLOR, 'own-position': OWN_POSITION_COLOR } = PALETTES.light;

const renderDot = ({ x, y }: Point, color: string): ReactNode => (
  <circle cx={x} cy={y} r={8} fill={color} stroke={STROKE_COLOR} strokeWidth={3} />
);

/** Draws the real map's props at their true relative positions. It cannot be panned. */
export const StandInMap = (props: MapViewProps): ReactNode => {
  const { markers, ownPosition, colorScheme, onMarkerPress } = props;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const { pixelsPerMetre, toPoint } = createProjection(props, size);

  const renderPin = (marker: MapMarker): ReactNode => {
    const { x, y } = toPoint(marker.coordinates);
    const { accuracyM, color } = marker;
    return (
      <g transform={`translate(${x} ${y})`}>
        {accuracyM !== null && (
          <circle
            r={accuracyM * pixelsPerMetre}
            fill={color}
            fillOpacity={0.15}
            stroke={color}
            pointerEvents="none"
          />
        )}
        <g role="img" aria-label={marker.label} onClick={() => onMarkerPress?.(marker)}>
          <path d={PIN_PATH} fill={color} stroke={STROKE_COLOR} strokeWidth={2} />
          <circle cy={-27} r={5} fill={STROKE_COLOR} />
        </g>
      </g>
    );
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <svg width="100%" height="100%">
        <StreetBackground colorScheme={colorScheme} />
        {ownPosition && renderDot(toPoint(ownPosition), OWN_POSITION_COLOR)}
        {markers.toReversed().map((marker) => (
          <g key={marker.id}>
            {marker.kind === 'person'
              ? renderPin(marker)
              : renderDot(toPoint(marker.coordinates), marker.color)}
          </g>
        ))}
      </svg>
    </View>
  );
};
