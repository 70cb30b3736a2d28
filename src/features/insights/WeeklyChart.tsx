import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Card } from '../../components';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles, MAX_FIXED_WIDTH_FONT_SCALE, spacing } from '../../theme';
import type { Statistics } from './statistics';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
// A longer chart cuts a column in half at its edge, which shows that it scrolls.
const MAX_VISIBLE_COLUMNS = 6.5;

/** Each week's bar, beside that of the same week of the previous period. It scrolls when long. */
export function WeeklyChart({ weeks }: Pick<Statistics, 'weeks'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatShortDate } = useFormatter();
  const scrollView = useRef<ScrollView>(null);
  const [chartWidth, setChartWidth] = useState(0);
  const minWidth = Math.floor(chartWidth / Math.min(weeks.length, MAX_VISIBLE_COLUMNS));
  const maxQuantity = Math.max(
    1,
    ...weeks.flatMap((week) => [week.quantity, week.previousQuantity]),
  );
  const getBarSize = (quantity: number) => ({
    height: Math.max(MIN_BAR_HEIGHT, (quantity / maxQuantity) * MAX_BAR_HEIGHT),
  });

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {t('insights.chart.title')}
      </AppText>
      <ScrollView
        ref={scrollView}
        horizontal
        style={styles.scrollView}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {weeks.map(({ startDate, quantity, previousQuantity }, index) => {
          // Passing the date as its own reference omits the year.
          const date = formatShortDate(startDate, startDate);
          const isLatest = index === weeks.length - 1;
          return (
            <View
              key={startDate}
              accessible
              role="img"
              aria-label={t('insights.chart.week', { date, quantity, previousQuantity })}
              style={[styles.column, { minWidth }]}
            >
              <View style={styles.bars}>
                <View style={[styles.previousBar, getBarSize(previousQuantity)]} />
                <View style={styles.labeledBar}>
                  <AppText variant="label" align="center" numberOfLines={1}>
                    {formatNumber(quantity)}
                  </AppText>
                  <View style={[styles.bar, isLatest && styles.latestBar, getBarSize(quantity)]} />
                </View>
              </View>
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
                style={styles.date}
              >
                {date}
              </AppText>
            </View>
          );
        })}
      </ScrollView>
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendEntry}>
          <View style={[styles.bar, styles.swatch]} />
          <AppText variant="caption" color="textSecondary">
            {t('insights.chart.current')}
          </AppText>
        </View>
        <View style={styles.legendEntry}>
          <View style={[styles.previousBar, styles.swatch]} />
          <AppText variant="caption" color="textSecondary">
            {t('insights.chart.previous', { count: weeks.length })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  scrollView: { marginHorizontal: -spacing.xs },
  column: { justifyContent: 'flex-end', gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, paddingHorizontal: spacing.xs },
  labeledBar: { flexGrow: 1, gap: spacing.xs },
  bar: { borderRadius: 7, backgroundColor: colors.textSecondary },
  latestBar: { backgroundColor: colors.primary },
  previousBar: {
    width: 9,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  date: { paddingHorizontal: 2, fontSize: 11 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
