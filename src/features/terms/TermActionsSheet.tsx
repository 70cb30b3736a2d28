import { isOpenStatus, LIMITS } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  Card,
  ListRow,
  NumberStepper,
  RowGroup,
  Sheet,
} from '../../components';
import { useOpenStore, useShelfQuery, useToday } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import { useFormatter } from '../../i18n/use-formatter';
import type { ShelfTerm } from '../../sync/shelf';
import { spacing } from '../../theme';
import { getAuthorText } from './term-text';
import { TermBadges } from './TermBadges';
import { useTermActions } from './use-term-actions';

interface TermActionsSheetProps {
  /** The term as it was when tapped, so that pieces which arrive later stay open. */
  shelfTerm: ShelfTerm;
  hasItemLink?: boolean;
  onClose: () => void;
}

/** Everything that can be done with an open term, the swipe actions included. */
export function TermActionsSheet({
  shelfTerm,
  hasItemLink = true,
  onClose,
}: TermActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const today = useToday();
  const { engine } = useOpenStore();
  const actions = useTermActions();
  const { term, card } = shelfTerm;
  const authorText = useShelfQuery((shelf) => getAuthorText(t, shelf.data, shelfTerm));
  const currentTerm = useShelfQuery(({ data }) => data.terms.get(engine.resolveId(term.id)));
  const [foundQuantity, setFoundQuantity] = useState(term.quantity);

  function runAction(action: (shelfTerm: ShelfTerm) => unknown): void {
    onClose();
    action(shelfTerm);
  }

  if (!currentTerm || !isOpenStatus(currentTerm.status)) {
    return (
      <Sheet
        title={card.title}
        subtitle={formatLongDate(term.expiryDate, today)}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <Banner tone="info" message={t('terms.sheet.closedByColleague')} />
      </Sheet>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('terms.soldOut')}
        onPress={() => runAction(actions.markSoldOut)}
      />
      <Button
        variant="danger"
        label={t('terms.sheet.removePieces', {
          pieces: t('common.pieces', { count: foundQuantity }),
        })}
        onPress={() => runAction(() => actions.removeTerm(shelfTerm, foundQuantity))}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={card.title}
      subtitle={joinDetails([formatLongDate(term.expiryDate, today), authorText])}
      footer={footer}
      onClose={onClose}
    >
      <TermBadges shelfTerm={shelfTerm} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('terms.sheet.edit')}
          onPress={() => runAction(actions.editTerm)}
        />
        {hasItemLink && (
          <ListRow
            icon="cube-outline"
            title={t('terms.sheet.openItem')}
            onPress={() => runAction(actions.openItem)}
          />
        )}
      </RowGroup>
      <Card style={styles.found}>
        <AppText variant="bodyStrong">{t('terms.sheet.piecesFound')}</AppText>
        <NumberStepper
          label={t('terms.sheet.piecesFound')}
          value={foundQuantity}
          {...LIMITS.quantity}
          onChange={setFoundQuantity}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  found: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
