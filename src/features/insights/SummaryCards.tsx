import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components';
import { useChain } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { spacing } from '../../theme';
import type { Period } from '../reports/report-options';
import {
  getPercent,
  getTrend,
  hasFullPreviousPeriod,
  type Statistics,
  type Trend,
} from './statistics';

interface FigureCardProps {
  label: string;
  value: string;
  children: ReactNode;
}

function FigureCard({ label, value, children }: FigureCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {children}
      </AppText>
    </Card>
  );
}

function TrendText({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  if (trend.direction === 'unknown') return null;
  if (!('percent' in trend)) return ` · ${t('insights.trend.same')}`;
  return (
    <>
      {' · '}
      <AppText variant="captionStrong" color={trend.direction === 'fewer' ? 'primary' : 'warning'}>
        {t(`insights.trend.${trend.direction}`, { percent: trend.percent })}
      </AppText>
    </>
  );
}

export interface StatisticsProps {
  statistics: Statistics;
  period: Period;
}

export function SummaryCards({ statistics, period }: StatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { writtenOffQuantity, previousWrittenOffQuantity } = statistics;
  const hasTrend = hasFullPreviousPeriod(period, useChain().createdAt);
  const soldPercent = getPercent(statistics.discountedSoldOutCount, statistics.discountedTermCount);
  return (
    <View style={styles.row}>
      <FigureCard label={t('insights.writtenOff')} value={formatNumber(writtenOffQuantity)}>
        {t('insights.pieceUnit', { count: writtenOffQuantity })}
        {hasTrend && <TrendText trend={getTrend(writtenOffQuantity, previousWrittenOffQuantity)} />}
      </FigureCard>
      <FigureCard
        label={t('insights.soldOnDiscount')}
        value={soldPercent === null ? '—' : `${soldPercent}%`}
      >
        {t(soldPercent === null ? 'insights.noDiscounts' : 'insights.ofDiscounted')}
      </FigureCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: 2, padding: spacing.md },
});
