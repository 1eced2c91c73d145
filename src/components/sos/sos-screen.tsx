import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/common/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { useEvent } from '@/hooks/use-events';

import { ActionBar } from './action-bar';
import { ActiveDetail } from './active-detail';
import { ClosedDetail } from './closed-detail';
import { DetailHeader } from './detail-header';
import { ResolveSheet } from './resolve-sheet';
import { UnloadedDetail } from './unloaded-detail';

interface SosScreenProps {
  sosId: string;
}

export const SosScreen = ({ sosId }: SosScreenProps): ReactNode => {
  const event = useEvent(sosId);
  const isLatestAlarm = useAppStore('alarm', (state) => state.lastAlarmSosId === sosId);
  const [isResolving, setIsResolving] = useState(false);
  const isActive = event?.status === 'active';

  return (
    <Screen
      isUnderStatusBar
      isAllowedWhileLocked={isLatestAlarm}
      sheet={
        isActive &&
        isResolving && <ResolveSheet event={event} onClose={() => setIsResolving(false)} />
      }
    >
      <DetailHeader event={event} />
      {!event && <UnloadedDetail sosId={sosId} />}
      {event && !isActive && <ClosedDetail event={event} />}
      {isActive && (
        <>
          <ActiveDetail event={event} />
          <ActionBar event={event} onResolve={() => setIsResolving(true)} />
        </>
      )}
    </Screen>
  );
};
