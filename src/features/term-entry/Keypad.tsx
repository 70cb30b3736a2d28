import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { usePlatform } from '../../context';
import { createThemedStyles, fonts, radius, spacing } from '../../theme';
import type { KeypadAction } from './form-reducer';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  isCompact: boolean;
  onKey: (action: KeypadAction) => void;
}

export function Keypad({ isCompact, onKey }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = usePlatform();
  const gap = isCompact ? spacing.xs : 6;

  function renderKey(label: string, action: KeypadAction, content: ReactNode): ReactElement {
    return (
      <Touchable
        key={label}
        repeatable
        aria-label={label}
        onPress={() => {
          haptics.playEffect('selection');
          onKey(action);
        }}
        style={[styles.key, !isCompact && styles.tallKey]}
      >
        {content}
      </Touchable>
    );
  }

  function renderDigit(digit: string): ReactElement {
    const content = <AppText style={styles.digit}>{digit}</AppText>;
    return renderKey(digit, { type: 'digit', digit }, content);
  }

  const clearLabel = t('termEntry.keypad.clear');
  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, { gap }]}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        {renderKey(
          clearLabel,
          { type: 'clear' },
          <AppText variant="bodyStrong">{clearLabel}</AppText>,
        )}
        {renderDigit('0')}
        {renderKey(
          t('termEntry.keypad.backspace'),
          { type: 'backspace' },
          <Icon name="backspace-outline" size={24} />,
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  tallKey: { minHeight: 52 },
  digit: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 30 },
}));
