import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../../api/types';
import {
  AppText,
  IconButton,
  OptionSheet,
  RowGroup,
  ServerFormScreen,
  Touchable,
} from '../../components';
import { spacing } from '../../theme';
import { PositionDisc } from './PositionDisc';
import { useSectionOrder } from './use-section-order';

export function SectionOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { sections, moveSection, submission } = useSectionOrder();
  const [movedSection, setMovedSection] = useState<Section | null>(null);

  return (
    <ServerFormScreen title={t('sections.order.title')} submission={submission}>
      <AppText variant="caption" color="textSecondary">
        {t('sections.order.intro')}
      </AppText>
      <RowGroup>
        {sections.map((section, index) => {
          const { id, name } = section;
          return (
            <View key={id} style={styles.row}>
              <Touchable
                aria-label={t('sections.order.position', { name, position: index + 1 })}
                onPress={() => setMovedSection(section)}
                style={styles.label}
              >
                <PositionDisc position={index + 1} />
                <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
                  {name}
                </AppText>
              </Touchable>
              <IconButton
                repeatable
                variant="plain"
                icon="arrow-up"
                label={t('sections.order.moveUp', { name })}
                disabled={index === 0}
                onPress={() => moveSection(id, index - 1)}
              />
              <IconButton
                repeatable
                variant="plain"
                icon="arrow-down"
                label={t('sections.order.moveDown', { name })}
                disabled={index === sections.length - 1}
                onPress={() => moveSection(id, index + 1)}
              />
            </View>
          );
        })}
      </RowGroup>
      {movedSection && (
        <OptionSheet
          title={t('sections.order.moveTo', { name: movedSection.name })}
          options={sections.map(({ name }, index) => ({
            value: index,
            label: `${index + 1} · ${name}`,
          }))}
          value={sections.indexOf(movedSection)}
          onSelect={(index) => moveSection(movedSection.id, index)}
          onClose={() => setMovedSection(null)}
        />
      )}
    </ServerFormScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.md },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
