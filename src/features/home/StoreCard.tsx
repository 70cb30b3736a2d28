import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Card, Icon, ProgressBar, Touchable } from '../../components';
import { useSyncStatus } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles, MAX_FIXED_WIDTH_FONT_SCALE, spacing, tones } from '../../theme';
import { COUNTERS } from './counters';
import type { StoreSummary } from './use-store-switch';

function LoadProgressBar(): ReactElement {
  const { t } = useTranslation();
  const fraction = useSyncStatus(({ loadProgress }) =>
    loadProgress?.totalRowCount ? loadProgress.loadedRowCount / loadProgress.totalRowCount : 0,
  );
  return <ProgressBar fraction={fraction} label={t('home.stores.opening')} />;
}

interface StoreCardProps extends StoreSummary {
  onPress: () => void;
}

export function StoreCard(props: StoreCardProps): ReactElement {
  const { store, counters, isCurrent, isOpening, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  return (
    <Touchable role="radio" aria-checked={isCurrent} onPress={onPress} style={styles.target}>
      <Card style={[styles.card, isCurrent && styles.currentCard]}>
        <View style={styles.header}>
          <AppText variant="title" numberOfLines={2} style={styles.name}>
            {store.name}
          </AppText>
          {isCurrent && <Badge tone="primary" icon="checkmark" label={t('home.stores.current')} />}
          {isOpening && <Badge tone="info" label={t('home.stores.opening')} />}
          {!isCurrent && !isOpening && <Icon name="chevron-forward" color="textSecondary" />}
        </View>
        <View style={styles.counters}>
          {COUNTERS.map(({ name, tone }) => (
            <View key={name} style={styles.counter}>
              <AppText
                variant="headline"
                color={counters?.[name] ? tones[tone].foreground : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {counters ? formatNumber(counters[name]) : '–'}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.label}
                maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`home.shortCounters.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
        {isOpening && <LoadProgressBar />}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { marginTop: spacing.sm },
  card: { gap: spacing.sm },
  currentCard: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  counters: { flexDirection: 'row', gap: spacing.sm },
  counter: { flexGrow: 1, flexShrink: 1 },
  label: { fontSize: 12 },
}));
