import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Stacks its children, with a divider between each two. */
export const Card = ({ children }: PropsWithChildren): ReactNode => (
  <View className="overflow-hidden rounded-xl border border-outline bg-card">
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="h-px bg-outline" />}
          {child}
        </Fragment>
      ))}
  </View>
);
