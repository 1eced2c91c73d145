import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SosScreen } from '@/components/sos/sos-screen';

const SosRoute = (): ReactNode => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SosScreen key={id} sosId={id} />;
};

export default SosRoute;
