import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardSegment, EmptyState } from '../../components';
import { useShelfQuery } from '../../context';
import type { ShelfIndex, ShelfTerm } from '../../sync/shelf';
import { GroupedTermList } from '../terms/GroupedTermList';
import { useTermActions } from '../terms/use-term-actions';
import { RemovalRow } from './RemovalRow';
import { useTaskCompletion } from './use-task-completion';

const selectRemovalList = (shelf: ShelfIndex) => shelf.getRemovalList();

interface RemovalListProps {
  needsPriceTagCount: number;
  onSelectTerm: (shelfTerm: ShelfTerm) => void;
  onOpenDiscounts: () => void;
}

export function RemovalList(props: RemovalListProps): ReactElement {
  const { needsPriceTagCount, onSelectTerm, onOpenDiscounts } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeTerm } = useTermActions();
  const { isCompleting, completeTask } = useTaskCompletion();
  const groups = useShelfQuery(selectRemovalList).map(({ key: section, terms }) => ({
    id: section?.id ?? 'noSection',
    title: section?.name ?? t('today.noSection'),
    terms,
  }));

  const hasPriceTagTasks = needsPriceTagCount > 0;
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      title={t('today.noRemovals.title')}
      message={t(hasPriceTagTasks ? 'today.noRemovals.priceTagsLeft' : 'today.noRemovals.message')}
    >
      {hasPriceTagTasks ? (
        <Button label={t('today.noRemovals.openDiscounts')} onPress={onOpenDiscounts} />
      ) : (
        <Button
          variant="outline"
          icon="barcode-outline"
          label={t('today.noRemovals.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </EmptyState>
  );

  return (
    <GroupedTermList
      groups={groups}
      emptyState={emptyState}
      renderTerm={(shelfTerm, position) => (
        <CardSegment {...position}>
          <RemovalRow
            shelfTerm={shelfTerm}
            isChecked={isCompleting(shelfTerm)}
            onCheck={() => completeTask(shelfTerm, removeTerm)}
            onPress={() => onSelectTerm(shelfTerm)}
          />
        </CardSegment>
      )}
    />
  );
}
