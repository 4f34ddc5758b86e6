import { type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode } from 'react';

import { isGone, QueryView } from './query-view';
import { Body, Header, Screen } from './screen';
import { RowsSkeleton } from './skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Names the screen until the record has loaded. */
  title?: string;
  /** In place of the plain header, for a screen whose own looks different. */
  header?: ReactNode;
  skeleton?: ReactNode;
  ahead?: ReactNode;
  /** The whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** A screen about one record. Until that has loaded it offers a way back. */
export function QueryScreen<Data>({
  query,
  title,
  header,
  skeleton,
  ahead,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined && !isGone(query.error))
    return <Screen>{children(query.data)}</Screen>;
  return (
    <Screen>
      {header ?? <Header title={title} />}
      <Body>
        <QueryView query={query} skeleton={skeleton ?? <RowsSkeleton />} ahead={ahead}>
          {children}
        </QueryView>
      </Body>
    </Screen>
  );
}
