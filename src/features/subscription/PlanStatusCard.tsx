import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../components';
import { radius, spacing, tones, useColors } from '../../theme';
import { PLAN_STATE_TONES, type PlanState } from './plan-state';

const ICONS_BY_STATE: Record<PlanState, IconName> = {
  free: 'storefront-outline',
  active: 'checkmark-circle',
  granted: 'checkmark-circle',
  grace: 'warning',
  onHold: 'pause-circle',
  canceled: 'close-circle',
};

interface PlanStatusCardProps {
  chainName: string;
  state: PlanState;
}

export function PlanStatusCard({ chainName, state }: PlanStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { foreground, background } = tones[PLAN_STATE_TONES[state]];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={styles.topRow}>
        <AppText variant="overline" color={foreground} numberOfLines={1} style={styles.chainName}>
          {chainName}
        </AppText>
        <Icon name={ICONS_BY_STATE[state]} size={22} color={foreground} />
      </View>
      <AppText role="heading" variant="headline">
        {t(`subscription.states.${state}.title`)}
      </AppText>
      <AppText variant="caption">{t(`subscription.states.${state}.message`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.lg },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chainName: { flex: 1 },
});
