import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../theme';
import { RecordTapContext, type TapPosition } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Set it on a control that is tapped in quick succession, such as a key. See `DoubleTapGuard`. */
  repeatable?: boolean;
}

/** The base of every control: a button role, the minimum touch target and pressed feedback. */
export function Touchable({
  style,
  disabled,
  repeatable = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const recordTap = useContext(RecordTapContext);
  // Stays null for a press without a touch, as from a screen reader or a keyboard.
  const tapPosition = useRef<TapPosition | null>(null);

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    tapPosition.current = Number.isFinite(pageX) ? { pageX, pageY } : null;
  }

  function handlePress(event: GestureResponderEvent): void {
    if (tapPosition.current && !repeatable) recordTap(tapPosition.current);
    tapPosition.current = null;
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.minTouchTarget, minWidth: size.minTouchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
