import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { Footer } from '@/components/common/footer';
import { Button } from '@/components/ui/button';
import { Hint } from '@/components/ui/hint';
import { TouchBlocker } from '@/components/ui/touch-blocker';
import { useAppStore } from '@/hooks/use-app-store';
import { useUnsentActions } from '@/hooks/use-events';
import { findResponder, SOS_FLAGS } from '@/lib/sos-rules';

import { FlagToggle } from './flag-toggle';
import { ResponseButton } from './response-button';
import { UnsentNotice } from './unsent-notice';

interface ActionBarProps {
  event: SosEvent;
  onResolve: () => void;
}

export const ActionBar = ({ event, onResolve }: ActionBarProps): ReactNode => {
  const { t } = useTranslation();
  const sessionId = useAppStore('session', (state) => state.sessionId);
  const unsentActions = useUnsentActions(event.id);
  const ownState = findResponder(event, sessionId)?.state;
  const resolveProps = { label: t('actions.resolve'), onPress: onResolve };

  return (
    <Footer className="border-t border-outline bg-card pt-2.5">
      {unsentActions.length > 0 ? (
        <UnsentNotice actions={unsentActions} />
      ) : (
        <Hint icon={Info} text={t('flags.hint')} />
      )}
      <View className="flex-row gap-2">
        {SOS_FLAGS.map((flag) => (
          <FlagToggle key={flag} event={event} flag={flag} />
        ))}
      </View>
      {ownState === 'arrived' ? (
        <Button {...resolveProps} icon={Check} />
      ) : (
        <View className="flex-row gap-2">
          <ResponseButton sosId={event.id} isResponding={ownState === 'responding'} />
          <Button {...resolveProps} variant="outline" className="min-w-[33%]" />
        </View>
      )}
      <TouchBlocker key={ownState} />
    </Footer>
  );
};
