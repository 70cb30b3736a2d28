import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** The header of a pushed screen, with the back button. */
export function ScreenHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The header of a tab's screen. `detail` is a short summary, such as a count. */
export function TabHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="right" style={styles.title}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
