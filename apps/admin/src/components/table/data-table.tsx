import clsx from 'clsx';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import { type ReactNode } from 'react';

import { type Rows } from '@/api/queries';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/states';

export interface Column<Row> {
  heading: ReactNode;
  cell: (row: Row) => ReactNode;
  /** The list's `sort` that a click on the heading chooses. */
  sort?: string;
  /** Aligned right. */
  numeric?: boolean;
  /** Left out on a narrow screen. */
  minor?: boolean;
}

interface Sorting {
  query: { sort?: string; descending?: boolean };
  set(changes: { sort: string; descending: boolean }): void;
}

interface Props<Row> {
  label: string;
  columns: Column<Row>[];
  list?: Sorting;
}

const cellClass = ({ numeric, minor }: Omit<Column<never>, 'cell'>): string =>
  clsx(
    'px-3 first:pl-5 last:pr-5',
    numeric ? 'text-right whitespace-nowrap tabular-nums' : 'text-left',
    minor && 'max-lg:hidden',
  );

function Heading({ column, list }: { column: Column<never>; list?: Sorting }): ReactNode {
  const { heading, sort } = column;
  const isSorted = sort !== undefined && sort === list?.query.sort;
  const isDescending = isSorted && list?.query.descending;
  const [direction, Arrow] = isDescending
    ? (['descending', ArrowDown] as const)
    : (['ascending', ArrowUp] as const);
  return (
    <th
      scope="col"
      aria-sort={isSorted ? direction : undefined}
      className={clsx(
        'text-ink-soft h-11 text-[13px] font-semibold has-[input]:w-10',
        cellClass(column),
      )}
    >
      {sort && list ? (
        <button
          type="button"
          className="inline-flex h-9 items-center gap-1"
          onClick={() => list.set({ sort, descending: isSorted && !isDescending })}
        >
          {heading}
          {isSorted ? <Arrow size={14} className="text-action" /> : <ChevronsUpDown size={14} />}
        </button>
      ) : (
        heading
      )}
    </th>
  );
}

export function Table<Row extends object>({
  label,
  columns,
  rows,
  list,
}: Props<Row> & { rows: Row[] }): ReactNode {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="rounded-field bg-panel relative overflow-x-auto border"
    >
      <table className="w-full">
        <thead className="bg-well">
          <tr>
            {columns.map((column, index) => (
              <Heading key={index} column={column} list={list} />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, position) => (
            <tr key={'id' in row ? String(row.id) : position} className="hover:bg-well/50 border-t">
              {columns.map((column, index) => (
                <td key={index} className={clsx('py-3', cellClass(column))}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A paged list with every state. The server sorts it. */
export function DataTable<Row extends object>({
  rows,
  empty,
  ...table
}: Props<Row> & { rows: Rows<Row>; empty: ReactNode }): ReactNode {
  return (
    <QueryView query={rows}>
      {(loaded) => (
        <div aria-busy={rows.isPlaceholderData} className="flex flex-col gap-4">
          {loaded.length > 0 ? <Table {...table} rows={loaded} /> : empty}
          <ErrorNotice error={rows.error} />
          {rows.hasNextPage && (
            <Button
              className="self-center"
              busy={rows.isFetchingNextPage}
              onClick={() => rows.fetchNextPage()}
            >
              Show more
            </Button>
          )}
        </div>
      )}
    </QueryView>
  );
}
