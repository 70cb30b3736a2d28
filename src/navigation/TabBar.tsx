import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../components';
import { useShelfQuery } from '../context';
import type { ShelfIndex } from '../sync/shelf';
import { createThemedStyles, MAX_FIXED_WIDTH_FONT_SCALE, radius, spacing } from '../theme';
import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const TABS = {
  Home: { textKey: 'home', icon: 'home-outline', selectedIcon: 'home' },
  Terms: { textKey: 'terms', icon: 'list-outline', selectedIcon: 'list' },
  Today: { textKey: 'today', icon: 'checkmark-circle-outline', selectedIcon: 'checkmark-circle' },
  More: { textKey: 'more', icon: 'grid-outline', selectedIcon: 'grid' },
} as const satisfies Record<
  keyof TabParamList,
  { textKey: string; icon: IconName; selectedIcon: IconName }
>;

function getRemainingTaskCount(shelf: ShelfIndex): number {
  return shelf.getRound().remainingCount;
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  name: keyof TabParamList;
  taskCount?: number;
}

function TabButton({ name, state, navigation, taskCount = 0 }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textKey, icon, selectedIcon } = TABS[name];
  const route = state.routes.find((candidate) => candidate.name === name);
  const isSelected = route === state.routes[state.index];
  const color = isSelected ? 'primary' : 'textSecondary';
  const label = t(`common.tabs.${textKey}`);

  function selectTab(): void {
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name, route?.params);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        taskCount > 0 ? `${label}, ${t('common.tasksLeft', { count: taskCount })}` : label
      }
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
      >
        {label}
      </AppText>
      {taskCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="onDanger" allowFontScaling={false}>
            {taskCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : taskCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const taskCount = useShelfQuery(getRemainingTaskCount);
  const tabProps = { state, navigation };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <TabButton name="Home" {...tabProps} />
      <TabButton name="Terms" {...tabProps} />
      <Touchable
        aria-label={t('common.tabs.scan')}
        onPress={() => navigation.navigate('Scan')}
        style={styles.tab}
      >
        <View style={styles.scanButton}>
          <Icon name="barcode-outline" size={26} color="onAccent" />
        </View>
      </Touchable>
      <TabButton name="Today" taskCount={taskCount} {...tabProps} />
      <TabButton name="More" {...tabProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  scanButton: {
    width: 62,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: '56%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
