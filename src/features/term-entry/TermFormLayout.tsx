import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { IsoDate } from '@shelfround/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Card } from '../../api/types';
import {
  AppText,
  CardThumbnail,
  DiscardGuard,
  ErrorBanner,
  IconButton,
  Screen,
  ScreenHeader,
  useCardDetails,
} from '../../components';
import { useHideToast } from '../../context';
import { size, spacing } from '../../theme';
import { DateCard } from './DateCard';
import { Keypad } from './Keypad';
import { OtherRows } from './OtherRows';
import { QuantityControl } from './QuantityControl';
import { TagControl } from './TagControl';
import { useActiveFieldScroll } from './use-active-field-scroll';
import type { TermForm } from './use-term-form';

/** Below this window height, the item takes the place of the title and the gaps shrink. */
const MIN_REGULAR_HEIGHT = 800;
const COMPACT_THUMBNAIL_SIZE = 40;

function ItemSummary({ card, isCompact }: { card: Card; isCompact: boolean }): ReactElement {
  return (
    <View style={[styles.item, isCompact && styles.compactItem]}>
      <CardThumbnail card={card} size={isCompact ? COMPACT_THUMBNAIL_SIZE : size.thumbnail} />
      <View style={styles.fill}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={isCompact ? 1 : 2}>
          {card.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {useCardDetails(card)}
        </AppText>
      </View>
    </View>
  );
}

interface TermFormLayoutProps {
  title: string;
  form: TermForm;
  productionDate?: IsoDate;
  /** Shown at the end of the header. */
  headerAction: ReactNode;
  /** Shown between the item and the date. */
  shelfChips?: ReactNode;
  /** The row of buttons below the keypad. */
  children: ReactNode;
}

/** The item, date, quantity and tags above a keypad that is always in view. */
export function TermFormLayout({
  title,
  form,
  productionDate,
  headerAction,
  shelfChips,
  children,
}: TermFormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const { scrollViewRef, handleViewportLayout, handleFieldsLayout } = useActiveFieldScroll(
    form.activeField,
  );
  const item = <ItemSummary card={form.card} isCompact={isCompact} />;

  // A toast from the previous screen would cover the keypad's bottom row and take its taps.
  useFocusEffect(useHideToast());

  return (
    <Screen
      scrollable={false}
      header={
        isCompact ? (
          <View style={styles.row}>
            <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
            {item}
            {headerAction}
          </View>
        ) : (
          <ScreenHeader title={title}>{headerAction}</ScreenHeader>
        )
      }
      footer={
        <>
          <ErrorBanner error={form.saveError} />
          <Keypad isCompact={isCompact} onKey={form.dispatch} />
          <View style={styles.row}>{children}</View>
        </>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <View
          onLayout={handleFieldsLayout}
          style={isCompact ? styles.compactFields : styles.fields}
        >
          {!isCompact && item}
          {shelfChips}
          <DateCard form={form} productionDate={productionDate} />
          <View style={[styles.row, styles.spread]}>
            <QuantityControl form={form} />
            <TagControl form={form} />
          </View>
        </View>
        <OtherRows form={form} />
      </ScrollView>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactItem: { flex: 1, gap: spacing.sm },
  scroll: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  fields: { gap: spacing.sm },
  compactFields: { gap: spacing.xs },
  compactContent: { gap: spacing.xs, paddingTop: spacing.xs },
});
