import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components';
import { ClosedTermsFooter } from '../terms/ClosedTermsFooter';
import type { ClosedTerms } from '../terms/use-closed-terms';
import { ItemTermRow } from './ItemTermRow';

export function ItemHistory({ closedTerms }: { closedTerms: ClosedTerms }): ReactElement | null {
  const { t } = useTranslation();
  if (closedTerms.terms.length === 0) return null;
  return (
    <View>
      <RowGroup title={t('items.detail.history')}>
        {closedTerms.terms.map((shelfTerm) => (
          <ItemTermRow key={shelfTerm.term.id} shelfTerm={shelfTerm} />
        ))}
      </RowGroup>
      <ClosedTermsFooter {...closedTerms} />
    </View>
  );
}
