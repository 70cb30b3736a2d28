import { getMaxExpiryDate, type IsoDate } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../components';
import { usePlatform, useToday } from '../../context';
import { createThemedStyles, radius, spacing } from '../../theme';
import { CalculatorSheet } from './CalculatorSheet';
import { PrintedDateModal } from './PrintedDateModal';
import type { TermForm } from './use-term-form';

const TOOLS = [
  { name: 'calendar', icon: 'calendar-outline' },
  { name: 'calculator', icon: 'calculator-outline' },
  { name: 'photo', icon: 'camera-outline' },
] as const satisfies { name: string; icon: IconName }[];

type ToolName = (typeof TOOLS)[number]['name'];

interface DateToolsProps {
  form: TermForm;
  /** Prefills the calculator. */
  productionDate?: IsoDate;
}

/** The three ways to set the expiry date without typing it. */
export function DateTools({ form, productionDate }: DateToolsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = usePlatform();
  const today = useToday();
  const [openTool, setOpenTool] = useState<ToolName | null>(null);
  const closeTool = (): void => setOpenTool(null);
  const maxDate = getMaxExpiryDate(today);

  function setDate(date: IsoDate): void {
    form.setDate(date);
    closeTool();
  }

  return (
    <>
      <View style={styles.row}>
        {TOOLS.map(({ name, icon }) => (
          <Touchable key={name} onPress={() => setOpenTool(name)} style={styles.target}>
            <View style={styles.tool}>
              <Icon name={icon} size={16} />
              <AppText variant="captionStrong" maxFontSizeMultiplier={1.15}>
                {t(`termEntry.date.${name}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {openTool === 'calendar' && (
        <DateTimePicker
          mode="date"
          title={t('termEntry.date.label')}
          value={form.expiryDate && form.expiryDate <= maxDate ? form.expiryDate : today}
          maximumDate={maxDate}
          onConfirm={setDate}
          onCancel={closeTool}
        />
      )}
      {openTool === 'calculator' && (
        <CalculatorSheet
          card={form.card}
          initialProductionDate={productionDate ?? today}
          onDate={setDate}
          onClose={closeTool}
        />
      )}
      {openTool === 'photo' && <PrintedDateModal onDate={setDate} onClose={closeTool} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, justifyContent: 'center' },
  tool: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
