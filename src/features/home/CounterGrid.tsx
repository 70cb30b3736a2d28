import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconDisc, Touchable } from '../../components';
import { useShelfQuery } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { COUNTER_FILTERS, type ShelfIndex } from '../../sync/shelf';
import { spacing } from '../../theme';
import { useTabLinks } from '../terms/use-tab-links';
import { COUNTERS } from './counters';

const selectCounters = (shelf: ShelfIndex) => shelf.getCounters();

export function CounterGrid(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { openTermList } = useTabLinks();
  const counters = useShelfQuery(selectCounters);
  return (
    <View style={styles.grid}>
      {COUNTERS.map(({ name, icon, tone }) => {
        const label = t(`home.counters.${name}`);
        const value = formatNumber(counters[name]);
        return (
          <Touchable
            key={name}
            aria-label={`${label}: ${value}`}
            onPress={() => openTermList(COUNTER_FILTERS[name])}
            style={styles.cell}
          >
            <Card style={styles.card}>
              <View style={styles.valueRow}>
                <AppText
                  variant="display"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.value}
                >
                  {value}
                </AppText>
                <IconDisc icon={icon} tone={counters[name] === 0 ? 'neutral' : tone} />
              </View>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: 2, padding: spacing.md },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
