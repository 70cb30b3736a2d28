import { useMemo, type ReactElement } from 'react';
import { GroupHeader, LongList } from '../../components';
import { joinDetails } from '../../i18n/format-text';
import { useFormatter } from '../../i18n/use-formatter';
import type { ShelfTerm } from '../../sync/shelf';

export interface TitledTermGroup {
  id: string;
  title: string;
  /** Replaces the count in the header. */
  detail?: string;
  terms: readonly ShelfTerm[];
}

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

type Row = TitledTermGroup | ShelfTerm;

function isTerm(row: Row | undefined): row is ShelfTerm {
  return row !== undefined && 'term' in row;
}

function flattenGroups(groups: readonly TitledTermGroup[]): Row[] {
  return groups
    .filter(({ terms }) => terms.length > 0)
    .reduce<Row[]>((rows, group) => rows.concat(group, group.terms), []);
}

interface GroupedTermListProps {
  groups: readonly TitledTermGroup[];
  renderTerm: (shelfTerm: ShelfTerm, position: GroupPosition) => ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement;
  scrollKey?: string;
}

/** Terms under group headers with counts. An empty group is left out. */
export function GroupedTermList({
  groups,
  renderTerm,
  footer,
  ...listProps
}: GroupedTermListProps): ReactElement {
  const { formatNumber } = useFormatter();
  const rows = useMemo(() => flattenGroups(groups), [groups]);
  return (
    <LongList
      items={rows}
      keyExtractor={(row) => (isTerm(row) ? row.term.id : row.id)}
      getItemType={(row) => (isTerm(row) ? 'term' : 'header')}
      renderItem={({ item: row, index }) =>
        isTerm(row) ? (
          renderTerm(row, { isFirst: !isTerm(rows[index - 1]), isLast: !isTerm(rows[index + 1]) })
        ) : (
          <GroupHeader
            title={joinDetails([row.title, row.detail ?? formatNumber(row.terms.length)])}
            flush={index === 0}
          />
        )
      }
      ListFooterComponent={footer}
      {...listProps}
    />
  );
}
