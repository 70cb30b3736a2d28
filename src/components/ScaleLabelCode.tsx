import { getInStoreCode } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MAX_FIXED_WIDTH_FONT_SCALE, radius, spacing } from '../theme';
import { AppText } from './AppText';

interface ScaleLabelCodeProps {
  barcode: string;
  prefixLength: number;
}

/** Shows the 13-digit form of a scale label, with the digits that identify the item highlighted. */
export function ScaleLabelCode({ barcode, prefixLength }: ScaleLabelCodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const code = getInStoreCode(barcode) ?? barcode;
  const prefix = code.slice(0, prefixLength);
  const textProps = {
    variant: 'headline',
    maxFontSizeMultiplier: MAX_FIXED_WIDTH_FONT_SCALE,
    style: styles.digits,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('cardEdit.weight.prefix', { prefix })}
      style={styles.code}
    >
      <View style={styles.prefix}>
        <AppText {...textProps} color="primary">
          {prefix}
        </AppText>
      </View>
      <AppText {...textProps} color="textSecondary">
        {code.slice(prefixLength)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  prefix: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  digits: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
}));
