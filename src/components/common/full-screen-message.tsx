import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, type EmptyStateProps } from './empty-state';
import { Footer } from './footer';

interface FullScreenMessageProps extends EmptyStateProps {
  /** The actions, shown at the bottom. */
  children: ReactNode;
}

export const FullScreenMessage = ({ children, ...props }: FullScreenMessageProps): ReactNode => (
  <>
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState {...props} />
    </ScrollView>
    <Footer>{children}</Footer>
  </>
);
