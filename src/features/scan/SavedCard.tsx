import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Card, CardThumbnail, IconDisc, ListRow } from '../../components';
import { useCard } from '../../context';
import type { SavedEntry } from '../../navigation/entry-screens';
import { durationMs } from '../../theme';

/** Confirms the last save. Pressing it opens the item, where a mistake can be corrected. */
export function SavedCard({ entry }: { entry: SavedEntry }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useCard(entry.cardId);
  const message = t('scan.saved', { details: entry.details });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [entry, message]);

  if (!card) return null;
  return (
    <Animated.View entering={FadeInDown.duration(durationMs.normal)}>
      <Card style={styles.card}>
        <ListRow
          title={card.title}
          subtitle={message}
          leading={<CardThumbnail card={card} />}
          trailing={<IconDisc icon="checkmark" />}
          onPress={() => navigation.navigate('ItemDetail', { cardId: card.id })}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
