import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useCountdown } from '@/hooks/use-time';
import type { SignInProblem } from '@/lib/sign-in-problem';

interface CountdownBannerProps {
  type: 'locked' | 'rateLimited';
  retryTime: number;
}

const CountdownBanner = ({ type, retryTime }: CountdownBannerProps): ReactNode => {
  const { t } = useTranslation();
  const countdown = useCountdown(retryTime);
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t(`signIn.${type}`)}
      body={countdown === null ? t('signIn.retryNow') : t(`signIn.${type}Body`, { countdown })}
    />
  );
};

const WARNING_ICONS = { noConnection: WifiOff, serverError: CircleAlert, expired: LogOut };

interface SignInMessageProps {
  problem: SignInProblem;
}

export const SignInMessage = ({ problem }: SignInMessageProps): ReactNode => {
  const { t } = useTranslation();

  switch (problem.type) {
    case 'locked':
    case 'rateLimited':
      return <CountdownBanner {...problem} />;
    case 'invalidPin':
      return <Banner tone="error" icon={CircleAlert} title={t('signIn.invalidPin')} />;
    case 'revoked':
      return <Banner tone="error" icon={Ban} title={t('signIn.revoked')} />;
    case 'noConnection':
    case 'serverError':
    case 'expired':
      return (
        <Banner
          tone="warning"
          icon={WARNING_ICONS[problem.type]}
          title={t(`signIn.${problem.type}`)}
          body={t(`signIn.${problem.type}Body`)}
        />
      );
  }
};
