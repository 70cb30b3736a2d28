import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../api/types';
import { AppText, Badge, Thumbnail, Touchable } from '../../components';
import { useCurrentUser } from '../../context';
import { spacing } from '../../theme';

const TONES_BY_ROLE = { admin: 'primary', manager: 'info', worker: 'neutral' } as const;

interface StaffRowProps {
  user: User;
  onPress: () => void;
}

/** The role stands beside the name, which leaves the row's whole width to the email. */
export function StaffRow({ user, onPress }: StaffRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === user.id;
  const { displayName: name, role, email } = user;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Thumbnail name={name} shape="circle" size={44} />
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {isCurrentUser ? t('staff.ownName', { name }) : name}
          </AppText>
          <Badge label={t(`staff.roles.${role}.short`)} tone={TONES_BY_ROLE[role]} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {email}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
