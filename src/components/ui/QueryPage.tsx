import type { ComponentProps, ReactNode } from 'react';
import { QueryView } from './QueryView';
import { Page } from './Screen';

interface Props extends Pick<ComponentProps<typeof QueryView>, 'query' | 'skeleton'> {
  empty?: ReactNode;
  className?: string;
}

/** Fills a screen while its query has nothing to show: loading, offline, failed or empty. */
export function QueryPage({ empty, className, ...view }: Props): ReactNode {
  return (
    <Page className={className}>
      <QueryView {...view}>{() => empty}</QueryView>
    </Page>
  );
}
