import type { ReactNode } from 'react';

import { DutyScreen } from '@/components/duty/duty-screen';
import { useScreenRequests } from '@/hooks/use-screen-requests';

const DutyRoute = (): ReactNode => {
  useScreenRequests();
  return <DutyScreen />;
};

export default DutyRoute;
