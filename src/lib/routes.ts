import type { Href } from 'expo-router';

export const getSosHref = (sosId: string): Href => ({
  pathname: '/sos/[id]',
  params: { id: sosId },
});
