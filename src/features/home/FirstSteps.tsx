import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup } from '../../components';
import { useShelfQuery } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import { getFirstSteps } from './first-steps';

export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = useShelfQuery(getFirstSteps);
  if (steps.length === 0) return null;

  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const progress = t('today.progress', { doneCount, taskCount: steps.length });
  return (
    <RowGroup title={joinDetails([t('home.firstSteps.title'), progress])}>
      {steps.map(({ route, icon, isDone }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`home.firstSteps.${route}.title`)}
          subtitle={t(`home.firstSteps.${route}.detail`)}
          trailing={isDone ? <Badge tone="primary" label={t('common.done')} /> : undefined}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowGroup>
  );
}
