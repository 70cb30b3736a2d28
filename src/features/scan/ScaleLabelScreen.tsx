import {
  DEFAULT_VARIABLE_MEASURE_PREFIX_LENGTH,
  getVariableMeasurePrefix,
  VARIABLE_MEASURE_PREFIX_LENGTHS,
} from '@shelfround/domain';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Card as ItemCard } from '../../api/types';
import {
  AppText,
  Button,
  Card,
  CardRow,
  ErrorBanner,
  RowGroup,
  ScaleLabelCode,
  Screen,
  ScreenHeader,
  useSaveOperations,
} from '../../components';
import { useClient, useShelfQuery } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const MAX_OFFERED_CARDS = 5;

/** Returns the default length when the two labels share that many digits, or else the shortest. */
function getSharedPrefixLength(barcode: string, card: ItemCard | undefined): number {
  const sharesDefaultPrefix =
    getVariableMeasurePrefix(barcode) === getVariableMeasurePrefix(card?.barcode ?? '');
  return sharesDefaultPrefix
    ? DEFAULT_VARIABLE_MEASURE_PREFIX_LENGTH
    : VARIABLE_MEASURE_PREFIX_LENGTHS[0];
}

/** Offers the cards that share a prefix with an unknown label, before a new card is created. */
export function ScaleLabelScreen({
  navigation,
  route,
}: MainScreenProps<'ScaleLabel'>): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const { barcode, scannedDates } = route.params;
  const { error, saveOperations } = useSaveOperations();
  const cards = useShelfQuery(
    useCallback(
      (shelf) => shelf.findCardsSharingPrefix(barcode).slice(0, MAX_OFFERED_CARDS),
      [barcode],
    ),
  );

  function selectCard(card: ItemCard): void {
    const prefixLength = getSharedPrefixLength(barcode, card);
    const fields = { variableMeasurePrefix: getVariableMeasurePrefix(barcode, prefixLength) };
    saveOperations(
      [{ type: 'updateCard', clientOpId: client.createId(), id: card.id, fields }],
      () => navigation.replace('TermEntry', { cardId: card.id, scannedDates }),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('scan.scaleLabel.title')} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            variant="outline"
            label={t('scan.scaleLabel.newItem')}
            onPress={() => navigation.replace('CardEdit', { barcode, scannedDates })}
          />
        </>
      }
    >
      <Card style={styles.label}>
        <ScaleLabelCode barcode={barcode} prefixLength={getSharedPrefixLength(barcode, cards[0])} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('scan.scaleLabel.message')}
        </AppText>
      </Card>
      <RowGroup>
        {cards.map((card) => (
          <CardRow key={card.id} card={card} onPress={() => selectCard(card)} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('scan.scaleLabel.consequence')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ label: { gap: spacing.md } });
