import { getDateDigits, type DateOrder } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '../../components';
import { MAX_FIXED_WIDTH_FONT_SCALE, useColors } from '../../theme';
import { useDateContext } from './use-date-context';

const SEPARATORS: Record<DateOrder, string> = { DMY: '.', MDY: '/' };
const SEPARATED_INDEXES = [2, 4];

/** Shows the typed digits in full color, and the inferred or missing ones in gray. */
export function DateDigits({ digits }: { digits: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const context = useDateContext();
  const day = t('termEntry.date.dayPlaceholder');
  const month = t('termEntry.date.monthPlaceholder');
  const placeholder =
    (context.dateOrder === 'DMY' ? day + month : month + day) + t('termEntry.date.yearPlaceholder');

  return (
    <AppText variant="display" maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE} numberOfLines={1}>
      {getDateDigits(digits, context).map(({ value, isTyped }, index) => (
        <Text key={index} style={{ color: isTyped ? colors.text : colors.outline }}>
          {SEPARATED_INDEXES.includes(index) && SEPARATORS[context.dateOrder]}
          {value ?? placeholder[index]}
        </Text>
      ))}
    </AppText>
  );
}
