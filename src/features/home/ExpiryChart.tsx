import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BarChart, Card, type Bar } from '../../components';
import { useShelfQuery, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import type { DayCount, ShelfIndex } from '../../sync/shelf';
import { spacing } from '../../theme';
import { useTabLinks } from '../terms/use-tab-links';

const selectDayCounts = (shelf: ShelfIndex) => shelf.getDayCounts();

export function ExpiryChart(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatWeekday } = useFormatter();
  const { openTermList } = useTabLinks();
  const today = useToday();
  const dayCounts = useShelfQuery(selectDayCounts);
  const totalCount = dayCounts.reduce((sum, { termCount }) => sum + termCount, 0);

  function createBar({ date, termCount }: DayCount): Bar {
    const isToday = date === today;
    return {
      key: date,
      label: isToday ? t('home.chart.today') : formatWeekday(date),
      value: termCount,
      color: isToday ? 'danger' : 'primary',
      accessibilityLabel: `${formatLongDate(date, today)}: ${t('common.terms', { count: termCount })}`,
      onPress: () => openTermList({ period: { from: date, to: date } }),
    };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('home.chart.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('common.terms', { count: totalCount })}
        </AppText>
      </View>
      {totalCount > 0 ? (
        <BarChart bars={dayCounts.map(createBar)} />
      ) : (
        <AppText color="textSecondary">{t('home.chart.empty')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
