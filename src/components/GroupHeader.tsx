import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface GroupHeaderProps {
  title: string;
  count?: number;
  /** Drops the space above, where the parent already has a gap. */
  flush?: boolean;
}

export function GroupHeader({ title, count, flush = false }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textSecondary"
      style={[styles.header, flush && styles.flush]}
    >
      {count === undefined ? title : t('common.titleWithCount', { title, total: count })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  flush: { paddingTop: spacing.xs },
});
