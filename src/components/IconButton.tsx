import type { ReactElement } from 'react';
import { createThemedStyles, radius, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'selected' | 'plain';
  color?: ColorName;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'selected' ? 'primary' : 'text',
  disabled,
  repeatable,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  selected: {
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  plain: {},
}));
