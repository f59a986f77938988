import { Box } from '@gluestack-ui/themed';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';

export function Divider(): ReactNode {
  return <Box height={1} bg="$border" />;
}

/** Puts a `Divider` between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
