import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../theme';

const DOUBLE_TAP_TIMEOUT_MS = 300;

export interface TapPosition {
  pageX: number;
  pageY: number;
}

const LastTapContext = createContext<TapPosition | null>(null);
export const RecordTapContext = createContext<(position: TapPosition) => void>(() => {});

/** Absorbs touches around the last tap. A modal is a separate window, so it renders its own. */
export function DoubleTapOverlay(): ReactElement | null {
  const lastTap = useContext(LastTapContext);
  if (!lastTap) return null;
  const position = { left: lastTap.pageX, top: lastTap.pageY };
  return (
    <View aria-hidden onStartShouldSetResponder={() => true} style={[styles.overlay, position]} />
  );
}

/**
 * Keeps the second tap of a double tap from reaching the control that the first tap uncovered,
 * such as a removal checkbox below Undo. The rest of the screen stays responsive.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [lastTap, setLastTap] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (!lastTap) return;
    const timer = setTimeout(() => setLastTap(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  return (
    <RecordTapContext value={setLastTap}>
      <LastTapContext value={lastTap}>
        {children}
        <DoubleTapOverlay />
      </LastTapContext>
    </RecordTapContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    margin: -size.minTouchTarget / 2,
  },
});
