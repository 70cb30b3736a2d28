import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, Touchable } from '../../components';
import type { ShelfTerm } from '../../sync/shelf';
import { createThemedStyles, MAX_FIXED_WIDTH_FONT_SCALE, spacing, useColors } from '../../theme';
import { TermRow } from './TermRow';
import type { TermActions } from './use-term-actions';

const ACTION_WIDTH = 76;

const SWIPE_ACTIONS = [
  { name: 'editTerm', icon: 'create-outline', background: 'info', foreground: 'onInfo' },
  {
    name: 'markSoldOut',
    icon: 'bag-check-outline',
    background: 'primary',
    foreground: 'onPrimary',
  },
  { name: 'removeTerm', icon: 'trash-outline', background: 'danger', foreground: 'onDanger' },
] as const;

interface SwipeableTermRowProps {
  shelfTerm: ShelfTerm;
  actions: TermActions;
  onPress: () => void;
  /** Lets the list close the row that was open before. */
  onSwipeStart: (row: SwipeableMethods | null) => void;
}

export function SwipeableTermRow({
  shelfTerm,
  actions,
  onPress,
  onSwipeStart,
}: SwipeableTermRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const termId = shelfTerm.term.id;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Covered buttons stay unmounted, so that screen readers do not stop on them.
  const [areActionsVisible, setAreActionsVisible] = useRecyclingState(false, [termId]);

  // FlashList reuses this component for another term, which must not inherit the open state.
  useEffect(() => swipeableRef.current?.reset(), [termId]);

  function startSwipe(): void {
    setAreActionsVisible(true);
    onSwipeStart(swipeableRef.current);
  }

  function handlePress(): void {
    // The end of a swipe also fires a press on the row.
    if (!areActionsVisible) onPress();
  }

  const renderActions = (): ReactElement => (
    <View style={styles.actions}>
      {areActionsVisible &&
        SWIPE_ACTIONS.map(({ name, icon, background, foreground }) => (
          <Touchable
            key={name}
            onPress={() => {
              swipeableRef.current?.close();
              void actions[name](shelfTerm);
            }}
            style={[styles.action, { backgroundColor: colors[background] }]}
          >
            <Icon name={icon} size={22} color={foreground} />
            <AppText
              variant="label"
              color={foreground}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
            >
              {t(`terms.swipe.${name}`)}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setAreActionsVisible(false)}
      childrenContainerStyle={styles.row}
    >
      <TermRow shelfTerm={shelfTerm} onPress={handlePress} />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row', width: ACTION_WIDTH * SWIPE_ACTIONS.length },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
