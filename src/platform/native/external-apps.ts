import { Linking, Platform, Share } from 'react-native';

import type { ExternalApps } from '../external-apps';

const getDirectionsUrls = (point: string): [preferredUrl: string, fallbackUrl: string] =>
  Platform.OS === 'android'
    ? [`google.navigation:q=${point}`, `geo:${point}?q=${point}`]
    : [`comgooglemaps://?daddr=${point}`, `https://maps.apple.com/?daddr=${point}`];

export const externalApps: ExternalApps = {
  openDirections: async ({ lat, lng }) => {
    // `toFixed` avoids exponent notation near the equator and the prime meridian.
    const [preferredUrl, fallbackUrl] = getDirectionsUrls(`${lat.toFixed(6)},${lng.toFixed(6)}`);
    try {
      await Linking.openURL(preferredUrl);
    } catch {
      await Linking.openURL(fallbackUrl);
    }
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
};
