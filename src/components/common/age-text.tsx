import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { useAge } from '@/hooks/use-time';

interface AgeTextProps extends TextProps {
  timestamp: string;
  /** Builds the whole text around the age. */
  formatText?: (age: string) => string;
}

/** The age of `timestamp`, as a component of its own so that a tick re-renders nothing else. */
export const AgeText = ({ timestamp, formatText, ...props }: AgeTextProps): ReactNode => {
  const age = useAge(timestamp);
  return (
    <Text isTabular {...props}>
      {formatText ? formatText(age) : age}
    </Text>
  );
};
