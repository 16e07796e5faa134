import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`rounded-card bg-card px-4 py-3.5 ${className}`} {...props} />;
}

/** Its children one under another, with a line between them. */
export function Rows({ children }: PropsWithChildren) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <View key={child.key} className={index > 0 ? 'border-t border-divider' : 'border-divider'}>
        {child}
      </View>
    ));
}

export function RowsCard({ children }: PropsWithChildren) {
  return (
    <View className="rounded-card bg-card px-4">
      <Rows>{children}</Rows>
    </View>
  );
}

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that a long list draws piece by piece. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  return (
    <View
      className={`bg-card px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <View className={isFirst ? 'border-divider' : 'border-t border-divider'}>{children}</View>
    </View>
  );
}
