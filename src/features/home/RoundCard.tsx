import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '../../components';
import { useShelfQuery } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import type { ShelfIndex } from '../../sync/shelf';
import { createThemedStyles, radius, spacing } from '../../theme';
import { useTabLinks } from '../terms/use-tab-links';
import { RoundProgress } from '../today/RoundProgress';

const selectRound = (shelf: ShelfIndex) => shelf.getRound();

export function RoundCard({ hasTerms }: { hasTerms: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { openToday } = useTabLinks();
  const round = useShelfQuery(selectRound);
  const { toRemoveCount, needsPriceTagCount, remainingCount, doneCount } = round;

  const idleKey = hasTerms ? 'noTasks' : 'noTerms';
  const finishedTitle = t(doneCount > 0 ? 'home.round.finished' : `home.round.${idleKey}.title`);
  const details = joinDetails([
    toRemoveCount > 0 && t('home.round.toRemove', { total: toRemoveCount }),
    needsPriceTagCount > 0 && t('home.round.needPriceTag', { count: needsPriceTagCount }),
    doneCount > 0 && t('home.round.done', { total: doneCount }),
  ]);

  return (
    <View style={styles.card}>
      <AppText variant="overline" color="primary">
        {t('home.round.title')}
      </AppText>
      <View style={styles.summary}>
        <AppText role="heading" variant="headline">
          {remainingCount > 0 ? t('common.tasksLeft', { count: remainingCount }) : finishedTitle}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details || t(`home.round.${idleKey}.detail`)}
        </AppText>
      </View>
      <RoundProgress round={round} />
      {remainingCount > 0 ? (
        <Button
          label={t(doneCount > 0 ? 'home.round.continue' : 'home.round.start')}
          trailingIcon="arrow-forward"
          onPress={() => openToday({ list: toRemoveCount > 0 ? 'removal' : 'discount' })}
        />
      ) : (
        <Button
          icon="barcode-outline"
          label={t(hasTerms ? 'today.noRemovals.scan' : 'home.round.scanFirstItem')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 10,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
  summary: { gap: 2 },
}));
