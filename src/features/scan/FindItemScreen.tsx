import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  CardRow,
  CardSegment,
  EmptyState,
  LongList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useShelfQuery } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { getSearchPrefill } from '../card-edit/search-prefill';

export function FindItemScreen({ navigation }: MainScreenProps<'FindItem'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useShelfQuery(useCallback((shelf) => shelf.searchCards(query), [query]));
  const text = query.trim();

  return (
    <Screen
      scrollable={false}
      header={
        <>
          <ScreenHeader title={t('scan.findItem')} />
          <SearchField
            label={t('scan.find.search')}
            value={query}
            onChangeText={setQuery}
            autoFocus
            style={styles.search}
          />
        </>
      }
      footer={
        <Button
          variant={matches.length === 0 ? 'primary' : 'outline'}
          icon="add"
          label={t('scan.find.newItem')}
          onPress={() => navigation.replace('CardEdit', getSearchPrefill(query))}
        />
      }
    >
      <LongList
        items={matches}
        scrollKey={query}
        emptyState={
          <EmptyState
            icon={text ? 'search-outline' : 'cube-outline'}
            tone={text ? 'neutral' : 'primary'}
            title={t(text ? 'scan.find.noMatchTitle' : 'scan.find.emptyTitle')}
            message={t(text ? 'scan.find.noMatchMessage' : 'scan.find.emptyMessage')}
          />
        }
        keyExtractor={({ card }) => card.id}
        renderItem={({ item: { card }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <CardRow
              card={card}
              onPress={() => navigation.replace('TermEntry', { cardId: card.id })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: spacing.md } });
