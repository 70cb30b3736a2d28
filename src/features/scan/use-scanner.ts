import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { parseScan, type ScanResult } from '@shelfround/domain';
import { useState } from 'react';
import { useOpenStore, usePlatform } from '../../context';
import { createRepeatFilter } from './repeat-filter';

interface Scanner {
  /** The last package, when the camera has seen it again and ignored it. */
  repeatedScan: ScanResult | null;
  /** Opens the screen that follows `scan`, without any network call. */
  openScan(scan: ScanResult): void;
  handleCameraText(text: string): void;
  /** For a hardware scanner or the keyboard. Returns false when `text` identifies no item. */
  handleTypedText(text: string): boolean;
}

export function useScanner(): Scanner {
  const navigation = useNavigation();
  const { engine, shelf } = useOpenStore();
  const { haptics } = usePlatform();
  const [repeatFilter] = useState(() => createRepeatFilter(() => engine.getNow().getTime()));
  const [repeatedScan, setRepeatedScan] = useState<ScanResult | null>(null);

  useFocusEffect(repeatFilter.restartTimeout);

  function openScan(scan: ScanResult): void {
    const { barcode, ...scannedDates } = scan;
    const card = shelf.findCardByBarcode(barcode);
    haptics.playEffect('impact');
    setRepeatedScan(null);
    if (card) {
      navigation.navigate('TermEntry', { cardId: card.id, scannedDates });
    } else {
      const isScaleLabel = shelf.findCardsSharingPrefix(barcode).length > 0;
      navigation.navigate(isScaleLabel ? 'ScaleLabel' : 'CardEdit', { barcode, scannedDates });
    }
  }

  function handleCameraText(text: string): void {
    // Frames keep arriving for a moment after the next screen has opened.
    const scan = navigation.isFocused() ? parseScan(text, shelf.today) : null;
    if (!scan) return;
    if (repeatFilter.acceptScan(scan)) openScan(scan);
    else setRepeatedScan((current) => current ?? scan);
  }

  function handleTypedText(text: string): boolean {
    const scan = parseScan(text, shelf.today);
    if (scan) openScan(scan);
    else haptics.playEffect('error');
    return scan !== null;
  }

  return { repeatedScan, openScan, handleCameraText, handleTypedText };
}
