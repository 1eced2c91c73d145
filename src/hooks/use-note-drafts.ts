import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export const NoteDraftsContext = createContext<Map<string, string> | null>(null);

/** The unsubmitted resolve notes by SOS id. They outlive the sheet and the detail screen. */
export const useNoteDrafts = (): Map<string, string> =>
  useRequiredContext(NoteDraftsContext, 'NoteDraftsContext');
