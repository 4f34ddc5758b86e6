import { type LucideIcon, Plus, SearchX } from 'lucide-react';
import { type ReactNode } from 'react';
import { useSearchParams } from 'react-router';

import { type Rows } from '@/api/queries';
import { ButtonLink } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

import { type Column, DataTable } from './data-table';
import { Toolbar } from './toolbar';
import { type List } from './use-list';

interface Props<Row> {
  title: string;
  /** One record, as in "New city" and "No city matches". */
  noun: string;
  list: List<{ q?: string; sort?: string; descending?: boolean }>;
  rows: Rows<Row>;
  columns: Column<Row>[];
  searchLabel: string;
  filters?: ReactNode;
  /** Shown when there are no rows even without a search or a filter. */
  empty: { icon: LucideIcon; title: string; hint: string };
  newPath?: string;
  /** Controls beside "New". */
  actions?: ReactNode;
  /** Goes between the filters and the table. */
  children?: ReactNode;
}

/** The page that finds, sorts and adds one kind of record. */
export function ListPage<Row extends object>(props: Props<Row>): ReactNode {
  const { title, noun, list, rows, columns, searchLabel, filters, empty, newPath = 'new' } = props;
  const [params] = useSearchParams();
  const isFiltered = [...params.keys()].some((name) => name !== 'sort' && name !== 'descending');
  const noMatch = (
    <EmptyState icon={SearchX} title={`No ${noun} matches`} hint="Try a wider search, or add one.">
      {isFiltered && (
        <ButtonLink to="." look="tinted">
          Clear search and filters
        </ButtonLink>
      )}
    </EmptyState>
  );

  return (
    <Page
      title={title}
      actions={
        <>
          {props.actions}
          <ButtonLink to={newPath} look="primary" icon={Plus}>
            New {noun}
          </ButtonLink>
        </>
      }
    >
      <Toolbar list={list} label={searchLabel}>
        {filters}
      </Toolbar>
      {props.children}
      <DataTable
        label={title}
        columns={columns}
        rows={rows}
        list={list}
        empty={isFiltered || list.query.q ? noMatch : <EmptyState {...empty} />}
      />
    </Page>
  );
}
