import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ErrorBanner } from '../../components';
import type { Recount } from './use-recount';

interface ItemActionsProps {
  recount: Recount;
  canRecount: boolean;
  onAddTerm: () => void;
}

export function ItemActions({ recount, canRecount, onAddTerm }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  if (recount.isActive) {
    return (
      <>
        <ErrorBanner error={recount.error} />
        <ButtonRow>
          <Button variant="muted" label={t('common.cancel')} onPress={recount.cancelRecount} />
          <Button
            label={t('common.save')}
            disabled={!recount.hasChanges}
            onPress={() => void recount.saveRecount()}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <ButtonRow>
      {canRecount && (
        <Button variant="outline" label={t('items.recount.start')} onPress={recount.startRecount} />
      )}
      <Button label={t('items.detail.addTerm')} onPress={onAddTerm} />
    </ButtonRow>
  );
}
