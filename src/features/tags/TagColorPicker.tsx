import { TAG_COLORS, type TagColor } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, Icon, Touchable } from '../../components';
import { radius, tones, tonesByTagColor, useColors } from '../../theme';

interface TagColorPickerProps {
  value: TagColor;
  onChange: (color: TagColor) => void;
}

export function TagColorPicker({ value, onChange }: TagColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Field label={t('tags.color')}>
      <View role="radiogroup" style={styles.swatches}>
        {TAG_COLORS.map((color) => {
          const { foreground, background } = tones[tonesByTagColor[color]];
          const isSelected = color === value;
          const borderColor = colors[isSelected ? foreground : background];
          return (
            <Touchable
              key={color}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`tags.colors.${color}`)}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: colors[background], borderColor }]}
            >
              <Icon name={isSelected ? 'checkmark' : 'bookmark'} color={foreground} />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
