import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { User } from '../../api/types';
import { AppText, Banner, Button, Card } from '../../components';
import { useChain, usePlatform, useShowToast } from '../../context';
import { spacing } from '../../theme';

export interface Credentials {
  user: User;
  password: string;
}

/** Shows a new password. It exists only in memory, so it cannot be shown again later. */
export function CredentialsCard({ user, password }: Credentials): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <AppText variant="overline" color="textSecondary">
          {t('auth.email')}
        </AppText>
        <AppText selectable variant="bodyStrong" style={styles.email}>
          {user.email}
        </AppText>
        <AppText variant="overline" color="textSecondary">
          {t('auth.password')}
        </AppText>
        <AppText selectable variant="title" color="primary" style={styles.password}>
          {password}
        </AppText>
      </Card>
      <Banner tone="warning" icon="eye-off-outline" message={t('staff.credentials.shownOnce')} />
    </>
  );
}

export function CredentialsActions({
  user,
  password,
  onDone,
}: Credentials & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const showToast = useShowToast();
  const chainName = useChain().name;

  function shareCredentials(): void {
    files
      .shareText(t('staff.credentials.message', { chainName, email: user.email, password }))
      .catch(() => showToast({ message: t('errors.unknown') }));
  }

  return (
    <>
      <Button
        icon="share-outline"
        label={t('staff.credentials.share')}
        onPress={shareCredentials}
      />
      <Button variant="muted" label={t('common.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  email: { marginBottom: spacing.md },
  password: { letterSpacing: 1 },
});
