import type { ReactNode } from 'react';
import { Card, Column, DividedList, SectionTitle } from '../common';

/** A titled card of `ListRow`s. */
export function ListSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      <Card isFlush>
        <DividedList>{children}</DividedList>
      </Card>
    </Column>
  );
}
