import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryPage } from '../ui/QueryPage';
import { Screen } from '../ui/Screen';
import { Bone } from '../ui/Skeleton';

interface Props<Row> {
  query: UseQueryResult<Row | null>;
  screenTitle: string;
  /** Shown when there is no such row to see. */
  gone?: ReactNode;
  children: (row: Row) => ReactNode;
}

/** Draws a screen for one of the server's rows, once it has come. */
export function WithFetched<Row>({ query, screenTitle, gone, children }: Props<Row>): ReactNode {
  if (query.data) return children(query.data);
  const skeleton = (
    <>
      <Bone className="h-52 rounded-2xl" />
      <Bone className="h-7 w-2/3" />
      <Bone className="h-3.5" />
      <Bone className="h-3.5 w-3/4" />
    </>
  );
  return (
    <Screen title={screenTitle}>
      <QueryPage query={query} skeleton={skeleton} empty={gone} />
    </Screen>
  );
}
