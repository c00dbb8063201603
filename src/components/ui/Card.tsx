import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twJoin, twMerge } from 'tailwind-merge';

export function Card({ className, ...rest }: ViewProps): ReactNode {
  return (
    <View
      className={twMerge('overflow-hidden rounded-card border border-line bg-surface', className)}
      {...rest}
    />
  );
}

/** A card with a hairline between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-line" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export interface Edges {
  first: boolean;
  last: boolean;
}

/** One row's share of a `RowGroup`, for long lists that draw each row by itself. */
export function CardSlice({
  first,
  last,
  className,
  children,
}: Edges & Pick<ViewProps, 'className' | 'children'>): ReactNode {
  return (
    <View
      className={twJoin(
        'border-x border-t border-line bg-surface',
        first && 'rounded-t-card',
        last && 'rounded-b-card border-b',
        className,
      )}
    >
      {children}
    </View>
  );
}
