import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment, GroupHeader, ListRow, LongList } from '../../components';
import { truncateText } from '../../i18n/format-text';
import type { ImportResult, RowProblem } from './import-result';

const MAX_VALUE_LENGTH = 60;

const GROUP_STYLES = {
  rowErrors: { icon: 'alert-circle-outline', tone: 'warning' },
  rowWarnings: { icon: 'create-outline', tone: 'info' },
} as const;

type GroupName = keyof typeof GROUP_STYLES;

interface ProblemRow {
  group: GroupName;
  problem: RowProblem;
  index: number;
}

function getProblemRows(result: ImportResult): ProblemRow[] {
  return (['rowErrors', 'rowWarnings'] as const).flatMap((group) =>
    result[group].map((problem, index) => ({ group, problem, index })),
  );
}

interface ProblemListProps {
  result: ImportResult;
  header: ReactElement;
}

/** Every skipped row, then every adjusted row, by number and cause. */
export function ProblemList({ result, header }: ProblemListProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => getProblemRows(result), [result]);

  function renderRow({ group, problem, index }: ProblemRow): ReactElement {
    const rowCount = result[group].length;
    const value = truncateText(problem.value, MAX_VALUE_LENGTH);
    return (
      <>
        {index === 0 && <GroupHeader title={t(`catalogImport.${group}`)} count={rowCount} />}
        <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
          <ListRow
            {...GROUP_STYLES[group]}
            title={t('catalogImport.row', { rowNumber: problem.rowNumber })}
            subtitle={t(`catalogImport.problems.${problem.code}`, {
              value,
              defaultValue: t('catalogImport.unknownProblem'),
            })}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <LongList
      items={rows}
      emptyState={header}
      renderItem={({ item, index }) => (
        <>
          {index === 0 && header}
          {renderRow(item)}
        </>
      )}
    />
  );
}
