import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button, CardSegment, EmptyState } from '../../components';
import { useShelfQuery } from '../../context';
import type { ShelfTerm, TermList } from '../../sync/shelf';
import { GroupedTermList } from './GroupedTermList';
import { NoMatchState } from './NoMatchState';
import { SwipeableTermRow } from './SwipeableTermRow';
import { TermActionsSheet } from './TermActionsSheet';
import { useTermActions } from './use-term-actions';

function NoTermsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('terms.empty.title')}
      message={t('terms.empty.message')}
    >
      <Button
        icon="barcode-outline"
        label={t('terms.empty.scan')}
        onPress={() => navigation.navigate('Scan')}
      />
    </EmptyState>
  );
}

interface OpenTermListProps {
  termList: TermList;
  scrollKey: string;
  onClear: () => void;
}

export function OpenTermList({ termList, scrollKey, onClear }: OpenTermListProps): ReactElement {
  const { t } = useTranslation();
  const actions = useTermActions();
  const hasOpenTerms = useShelfQuery((shelf) => shelf.countOpenTerms() > 0);
  const [selectedTerm, setSelectedTerm] = useState<ShelfTerm | null>(null);
  const swipedRow = useRef<SwipeableMethods | null>(null);
  const groups = useMemo(
    () =>
      termList.groups.map(({ key, terms }) => ({
        id: key,
        title: t(`terms.groups.${key}`),
        terms,
      })),
    [termList, t],
  );

  // An open row hides its title, so it closes when the search or filter changes.
  useEffect(() => swipedRow.current?.close(), [scrollKey]);

  function replaceSwipedRow(row: SwipeableMethods | null): void {
    if (swipedRow.current !== row) swipedRow.current?.close();
    swipedRow.current = row;
  }

  return (
    <>
      <GroupedTermList
        groups={groups}
        scrollKey={scrollKey}
        emptyState={hasOpenTerms ? <NoMatchState onClear={onClear} /> : <NoTermsState />}
        renderTerm={(shelfTerm, position) => (
          <CardSegment {...position}>
            <SwipeableTermRow
              shelfTerm={shelfTerm}
              actions={actions}
              onSwipeStart={replaceSwipedRow}
              onPress={() => {
                replaceSwipedRow(null);
                setSelectedTerm(shelfTerm);
              }}
            />
          </CardSegment>
        )}
      />
      {selectedTerm && (
        <TermActionsSheet shelfTerm={selectedTerm} onClose={() => setSelectedTerm(null)} />
      )}
    </>
  );
}
