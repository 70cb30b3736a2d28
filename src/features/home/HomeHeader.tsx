import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, SyncIndicator, Touchable } from '../../components';
import { useCurrentStore, useShelfQuery, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { MAX_FIXED_WIDTH_FONT_SCALE, spacing } from '../../theme';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const store = useCurrentStore();
  const canSwitchStore = useShelfQuery(
    ({ data }) => data.currentUser.role === 'admin' && data.stores.size > 1,
  );

  const title = (
    <>
      <AppText variant="caption" color="textSecondary">
        {formatLongDate(today, today)}
      </AppText>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
          style={styles.name}
        >
          {store.name}
        </AppText>
        {canSwitchStore && <Icon name="chevron-down" />}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {canSwitchStore ? (
        <Touchable
          aria-label={t('home.stores.switchLabel', { name: store.name })}
          onPress={() => navigation.navigate('StoreSwitch')}
          style={styles.title}
        >
          {title}
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <SyncIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  name: { flexShrink: 1 },
});
