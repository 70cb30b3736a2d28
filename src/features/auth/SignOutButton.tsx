import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, RowGroup, Sheet } from '../../components';
import { useClient, useShowToast } from '../../context';
import { getErrorMessage } from '../../i18n/error-message';
import type { QueuedOperation } from '../../sync/types';
import { OperationRow } from '../sync-status/OperationRow';

const MAX_LISTED_OPERATIONS = 50;

/** Signs out once the queue is sent. When it cannot be, lists what would be lost and asks. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const showToast = useShowToast();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [unsentOperations, setUnsentOperations] = useState<readonly QueuedOperation[]>([]);
  const unlistedCount = unsentOperations.length - MAX_LISTED_OPERATIONS;
  const closeSheet = (): void => setUnsentOperations([]);

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(t, error) });
  }

  async function signOut(): Promise<void> {
    setIsSigningOut(true);
    const result = await client.signOut().catch(showError);
    setIsSigningOut(false);
    if (result?.isSignedOut === false) setUnsentOperations(result.unsentOperations);
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        loading={isSigningOut}
        onPress={() => void signOut()}
      />
      {unsentOperations.length > 0 && (
        <Sheet
          title={t('auth.signOut.unsentTitle')}
          onClose={closeSheet}
          footer={
            <>
              <Button label={t('auth.signOut.stay')} onPress={closeSheet} />
              <Button
                variant="dangerText"
                label={t('auth.signOut.discard')}
                onPress={() => {
                  closeSheet();
                  client.discardAndSignOut().catch(showError);
                }}
              />
            </>
          }
        >
          <AppText color="textSecondary">{t('auth.signOut.unsentMessage')}</AppText>
          <RowGroup>
            {unsentOperations.slice(0, MAX_LISTED_OPERATIONS).map((entry) => (
              <OperationRow key={entry.operation.clientOpId} entry={entry} />
            ))}
          </RowGroup>
          {unlistedCount > 0 && (
            <AppText color="textSecondary" align="center">
              {t('syncStatus.moreUnsent', { total: unlistedCount })}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
