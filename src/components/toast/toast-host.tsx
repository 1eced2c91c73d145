import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { ToastContext, type ToastMessage } from '@/hooks/use-toast';

import { ActionQueueToast } from './action-queue-toast';
import { Toast } from './toast';

const TOAST_DURATION_MS = 8000;

/** Shows one toast at a time. A timed toast goes before the action queue's persistent ones. */
export const ToastHost = ({ children }: PropsWithChildren): ReactNode => {
  const { scheduler } = useServices().platform;
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message) return scheduler.setTimeout(() => setMessage(null), TOAST_DURATION_MS);
  }, [message, scheduler]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message ? <Toast {...message} onDismiss={() => setMessage(null)} /> : <ActionQueueToast />}
    </ToastContext>
  );
};
