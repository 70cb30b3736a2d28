import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, ListRow, RowGroup } from '../../components';
import { useFormatter } from '../../i18n/use-formatter';
import { spacing, type ColorName } from '../../theme';
import { getChangeCount, type ImportResult } from './import-result';

interface ImportSummaryProps {
  fileName: string;
  result: ImportResult;
  isApplied: boolean;
}

export function ImportSummary({ fileName, result, isApplied }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { createdSectionNames, ignoredColumnNames } = result;
  const previewStatus = getChangeCount(result) > 0 ? 'preview' : 'nothingToImport';
  const status = isApplied ? 'applied' : previewStatus;
  const counters: { label: string; count: number; color: ColorName }[] = [
    { label: t('catalogImport.counts.created'), count: result.createdCount, color: 'primary' },
    { label: t('catalogImport.counts.updated'), count: result.updatedCount, color: 'info' },
    { label: t('catalogImport.counts.unchanged'), count: result.unchangedCount, color: 'text' },
    { label: t('catalogImport.counts.skipped'), count: result.rowErrors.length, color: 'warning' },
  ];

  return (
    <View style={styles.summary}>
      <RowGroup>
        <ListRow
          icon={isApplied ? 'checkmark' : 'document-text-outline'}
          tone={isApplied ? 'primary' : 'neutral'}
          title={t(`catalogImport.statuses.${status}`)}
          subtitle={fileName}
        />
      </RowGroup>
      <View style={styles.counters}>
        {counters.map(({ label, count, color }) => (
          <Card key={label} accessible aria-label={`${label}: ${count}`} style={styles.counter}>
            <AppText variant="headline" color={count > 0 ? color : 'textSecondary'}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Card>
        ))}
      </View>
      {createdSectionNames.length > 0 && (
        <Banner
          tone="info"
          icon="grid-outline"
          message={t('catalogImport.newSections', { names: createdSectionNames.join(', ') })}
        />
      )}
      {ignoredColumnNames.length > 0 && (
        <Banner
          icon="eye-off-outline"
          message={t('catalogImport.ignoredColumns', { names: ignoredColumnNames.join(', ') })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.sm },
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  counter: { flexGrow: 1, flexBasis: '40%', padding: spacing.md },
});
