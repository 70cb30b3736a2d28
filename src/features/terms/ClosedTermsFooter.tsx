import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button } from '../../components';
import { spacing } from '../../theme';
import type { ClosedTerms } from './use-closed-terms';

export function ClosedTermsFooter({ phase, loadMore }: ClosedTerms): ReactElement | null {
  const { t } = useTranslation();
  if (phase === 'complete') return null;
  return (
    <View style={styles.footer}>
      {phase === 'cached' && (
        <Banner icon="cloud-offline-outline" message={t('terms.closed.cachedOnly')} />
      )}
      <Button
        compact
        variant="text"
        label={t(phase === 'cached' ? 'common.retry' : 'terms.closed.showOlder')}
        loading={phase === 'loading'}
        onPress={loadMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.xs, paddingTop: spacing.sm } });
