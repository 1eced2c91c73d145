import type { Coordinates } from '@/lib/geo';

export interface MapMarker {
  id: string;
  kind: 'person' | 'responder';
  coordinates: Coordinates;
  /** The radius of the accuracy circle, or null for no circle. */
  accuracyM: number | null;
  /** `#RRGGBB`. */
  color: string;
  label: string;
}

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** The map fills its parent. */
export interface MapViewProps {
  markers: MapMarker[];
  ownPosition: Coordinates | null;
  /** The area that the camera shows at first, and keeps in view while `isFollowing`. */
  bounds: MapBounds;
  isFollowing: boolean;
  /** The heights, in points, that other views cover. `bounds` is fitted between them. */
  insets: { top: number; bottom: number };
  isInteractive: boolean;
  colorScheme: 'light' | 'dark';
  /** Called when a gesture moves the camera. */
  onPan: () => void;
  onMarkerPress?: (marker: MapMarker) => void;
}
