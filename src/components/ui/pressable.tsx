import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

const BasePressable = createPressable({ Root: NativePressable });

/** A touch target of at least 48 points that dims while pressed. */
export const Pressable = ({
  className,
  ...props
}: Omit<PressableProps, 'children'> & { children: ReactNode }): ReactNode => (
  <BasePressable
    role="button"
    className={cn('min-h-12 min-w-12 data-[active=true]:opacity-60', className)}
    {...props}
  />
);
