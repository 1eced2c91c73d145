import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SosEvent } from '@/api/types';
import { Text, type TextProps } from '@/components/ui/text';
import { useRelativePosition } from '@/hooks/use-relative-position';
import { formatCoordinates, isolateText } from '@/lib/formatting';
import { getCoordinates } from '@/lib/geo';

interface LocationSummaryProps extends TextProps {
  event: SosEvent;
}

/** The known parts of "320 m NE · 14 Kudu Close", or else the coordinates. */
export const LocationSummary = ({ event, ...props }: LocationSummaryProps): ReactNode => {
  const { t } = useTranslation();
  const position = getCoordinates(event);
  const relativePosition = useRelativePosition(position);
  const description = event.locationDescription;

  if (relativePosition === null) {
    const fallbackText = position ? formatCoordinates(position) : t('location.unknown');
    return <Text {...props}>{description ?? fallbackText}</Text>;
  }
  return (
    <Text {...props}>
      <Text size={props.size} color={props.color} weight="semibold">
        {relativePosition}
      </Text>
      {description !== null && ` · ${isolateText(description)}`}
    </Text>
  );
};
