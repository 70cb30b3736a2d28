import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSegment,
  ConnectionBanner,
  EmptyState,
  GroupHeader,
  IconButton,
  LongList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useCurrentUser, useShelfQuery } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import type { ShelfIndex } from '../../sync/shelf';
import { getSearchPrefill } from '../card-edit/search-prefill';
import { ItemRow } from './ItemRow';

export function ItemsScreen({ navigation }: MainScreenProps<'Items'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const [query, setQuery] = useState('');
  const matches = useShelfQuery(
    useCallback((shelf: ShelfIndex) => shelf.searchCards(query), [query]),
  );
  const isSearching = query.trim() !== '';
  const openNewCard = (): void =>
    navigation.navigate('CardEdit', matches.length === 0 ? getSearchPrefill(query) : undefined);

  const header = (
    <>
      <ConnectionBanner />
      <ScreenHeader title={t('items.title')}>
        <IconButton icon="add" label={t('items.add')} onPress={openNewCard} />
      </ScreenHeader>
      <SearchField label={t('items.search')} value={query} onChangeText={setQuery} />
      {matches.length > 0 && (
        <GroupHeader
          title={t(isSearching ? 'items.found' : 'items.all')}
          count={matches.length}
          flush
        />
      )}
    </>
  );

  const emptyKey = isSearching ? 'noMatch' : 'empty';
  const emptyState = (
    <EmptyState
      icon={isSearching ? 'search-outline' : 'cube-outline'}
      tone={isSearching ? 'neutral' : 'primary'}
      title={t(`items.${emptyKey}.title`)}
      message={t(`items.${emptyKey}.message`)}
    >
      <Button label={t('items.create')} onPress={openNewCard} />
      {isAdmin && !isSearching && (
        <Button
          variant="outline"
          label={t('items.import')}
          onPress={() => navigation.navigate('CatalogImport')}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen header={header} scrollable={false}>
      <LongList
        items={matches}
        scrollKey={query}
        emptyState={emptyState}
        keyExtractor={({ card }) => card.id}
        renderItem={({ item: { card }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <ItemRow
              card={card}
              onPress={() => navigation.navigate('ItemDetail', { cardId: card.id })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
