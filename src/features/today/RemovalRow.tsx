import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText, CardThumbnail, Icon, ListRow, Touchable } from '../../components';
import { useToday } from '../../context';
import { insertNoBreakSpaces } from '../../i18n/format-text';
import { useFormatter } from '../../i18n/use-formatter';
import type { ShelfTerm } from '../../sync/shelf';
import { createThemedStyles, durationMs, radius } from '../../theme';

const CHECK_SIZE = 30;

function getExpiryTextKey(daysLeft: number): 'expiredOn' | 'expiresToday' | 'expiresOn' {
  if (daysLeft === 0) return 'expiresToday';
  return daysLeft < 0 ? 'expiredOn' : 'expiresOn';
}

interface RemovalRowProps {
  shelfTerm: ShelfTerm;
  isChecked: boolean;
  onCheck: () => void;
  onPress: () => void;
}

export function RemovalRow({
  shelfTerm,
  isChecked,
  onCheck,
  onPress,
}: RemovalRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const { term, card, daysLeft } = shelfTerm;
  const date = formatShortDate(term.expiryDate, today);

  const subtitle = (
    <>
      <AppText variant="captionStrong" color={daysLeft < 0 ? 'danger' : 'text'}>
        {t(`today.${getExpiryTextKey(daysLeft)}`, { date })}
      </AppText>
      {insertNoBreakSpaces(` · ${t('common.pieces', { count: term.quantity })}`)}
    </>
  );

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow
          title={card.title}
          subtitle={subtitle}
          leading={<CardThumbnail card={card} />}
          trailing={null}
          disabled={isChecked}
          onPress={onPress}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('today.removeLabel', { title: card.title, date })}
        onPress={onCheck}
        style={styles.checkTarget}
      >
        {isChecked ? (
          <Animated.View entering={ZoomIn.duration(durationMs.fast)} style={styles.checked}>
            <Icon name="checkmark" color="onPrimary" />
          </Animated.View>
        ) : (
          <View style={styles.unchecked} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = { width: CHECK_SIZE, height: CHECK_SIZE, borderRadius: radius.pill };
  return {
    row: { flexDirection: 'row' },
    details: { flex: 1 },
    checkTarget: { width: 60, alignItems: 'center', justifyContent: 'center' },
    unchecked: { ...circle, borderWidth: 2, borderColor: colors.textSecondary },
    checked: {
      ...circle,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
  };
});
