import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  IconButton,
  ListRow,
  OnlineOnlyBanner,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components';
import type { MainScreenProps } from '../../navigation/routes';
import { PositionDisc } from './PositionDisc';
import { useCardCounts, useSections } from './use-sections';

export function SectionsScreen({ navigation }: MainScreenProps<'Sections'>): ReactElement {
  const { t } = useTranslation();
  const sections = useSections();
  const cardCounts = useCardCounts();
  return (
    <Screen
      header={
        <>
          <OnlineOnlyBanner />
          <ScreenHeader title={t('sections.title')}>
            <IconButton
              icon="swap-vertical"
              label={t('sections.order.action')}
              disabled={sections.length < 2}
              onPress={() => navigation.navigate('SectionOrder')}
            />
          </ScreenHeader>
        </>
      }
      footer={
        <Button
          icon="add"
          label={t('sections.add')}
          onPress={() => navigation.navigate('SectionEdit')}
        />
      }
    >
      <AppText variant="caption" color="textSecondary">
        {t('sections.intro')}
      </AppText>
      <RowGroup title={t('sections.order.title')} count={sections.length}>
        {sections.map((section, index) => {
          const { id, name, discountDays, discountPercent } = section;
          const itemCount = t('sections.itemCount', { count: cardCounts.get(id) ?? 0 });
          const rule =
            discountDays > 0
              ? t('sections.lastDays', { count: discountDays })
              : t('sections.noDiscount');
          return (
            <ListRow
              key={id}
              leading={<PositionDisc position={index + 1} />}
              title={name}
              subtitle={`${itemCount} · ${rule}`}
              trailing={
                discountDays > 0 ? (
                  <Badge
                    tone="warning"
                    icon="pricetag-outline"
                    label={t('terms.percentOff', { percent: discountPercent })}
                  />
                ) : undefined
              }
              onPress={() => navigation.navigate('SectionEdit', { section })}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
