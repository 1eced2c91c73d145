import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText, useIsNarrow } from '@/hooks/use-window-class';
import type { Tone } from '@/lib/theme';

import { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { Pressable } from './pressable';
import { Text } from './text';

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  /** A button, badge or value. With large text it moves from beside the text to below it. */
  accessory?: ReactNode;
  description?: string;
  /** An icon that stays at the end of the row. */
  endIcon?: ReactNode;
  tone?: Tone;
  /** Makes the whole row a button, and adds a chevron. */
  onPress?: () => void;
}

export const ListRow = ({
  icon,
  title,
  accessory,
  description,
  endIcon,
  tone,
  onPress,
}: ListRowProps): ReactNode => {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {!isNarrow && <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {description ? (
          <Text size="sm" color="secondary">
            {description}
          </Text>
        ) : null}
        {isLargeText && accessory ? <View className="items-start pt-1.5">{accessory}</View> : null}
      </View>
      {!isLargeText && accessory}
      {endIcon}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable className={ROW_CLASS_NAME} onPress={onPress}>
      {content}
      <Icon as={ChevronRight} color="secondary" />
    </Pressable>
  );
};
