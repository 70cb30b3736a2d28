import { filterBySearch, type ClosedStatus } from '@shelfround/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment, SkeletonList } from '../../components';
import { useToday } from '../../context';
import { countPieces, getDateRange, type TermFilter } from '../../sync/shelf';
import { ClosedTermsFooter } from './ClosedTermsFooter';
import { GroupedTermList } from './GroupedTermList';
import { NoMatchState } from './NoMatchState';
import { getTotalsText } from './term-text';
import { TermRow } from './TermRow';
import { useClosedTerms } from './use-closed-terms';
import { useTermActions } from './use-term-actions';

const PAGE_SIZE = 100;

interface ClosedTermListProps {
  status: ClosedStatus;
  filter: TermFilter;
  query: string;
  scrollKey: string;
  onClear: () => void;
}

export function ClosedTermList(props: ClosedTermListProps): ReactElement {
  const { status, filter, query, scrollKey, onClear } = props;
  const { t } = useTranslation();
  const today = useToday();
  const { openItem } = useTermActions();
  const closedTermFilter = useMemo(() => {
    const { sectionId, tagId, period } = filter;
    return { status, sectionId, tagId, ...getDateRange(period, today) };
  }, [status, filter, today]);
  const closedTerms = useClosedTerms(closedTermFilter, PAGE_SIZE);

  const terms = filterBySearch(closedTerms.terms, query);
  const title = t(`terms.closed.${closedTerms.phase === 'complete' ? 'all' : 'latest'}.${status}`);
  const detail = getTotalsText(t, { termCount: terms.length, pieceCount: countPieces(terms) });
  const footer = <ClosedTermsFooter {...closedTerms} />;
  const noMatchState = (
    <>
      <NoMatchState onClear={onClear} />
      {footer}
    </>
  );

  return (
    <GroupedTermList
      groups={[{ id: status, title, terms, detail }]}
      scrollKey={scrollKey}
      footer={footer}
      emptyState={closedTerms.phase === 'loading' ? <SkeletonList /> : noMatchState}
      renderTerm={(shelfTerm, position) => (
        <CardSegment {...position}>
          <TermRow shelfTerm={shelfTerm} onPress={() => openItem(shelfTerm)} />
        </CardSegment>
      )}
    />
  );
}
