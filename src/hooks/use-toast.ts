import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export interface ToastMessage {
  title: string;
  body: string;
}

type ShowToast = (message: ToastMessage) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a message at the top of the screen for a few seconds. */
export const useToast = (): ShowToast => useRequiredContext(ToastContext, 'ToastContext');
