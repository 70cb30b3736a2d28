import { getBarcodeKey, type ScanResult } from '@shelfround/domain';

/** How long a package must be out of view before it is read again. Covers a camera restart. */
export const REPEAT_TIMEOUT_MS = 2_000;

export interface RepeatFilter {
  /** Records that `scan` is in view, and returns false when it is the package just accepted. */
  acceptScan(scan: ScanResult): boolean;
  /** Call when the camera resumes: it saw nothing meanwhile, so the package may still be there. */
  restartTimeout(): void;
}

/** A package may carry both a plain barcode and a code with a date. */
function isSamePackage(left: ScanResult, right: ScanResult): boolean {
  const leftDate = left.expiryDate ?? left.productionDate;
  const rightDate = right.expiryDate ?? right.productionDate;
  return (
    getBarcodeKey(left.barcode) === getBarcodeKey(right.barcode) &&
    (!leftDate || !rightDate || leftDate === rightDate)
  );
}

/** The camera reports a code in every frame. This lets one read per package through. */
export function createRepeatFilter(getTimeMs: () => number): RepeatFilter {
  let acceptedScan: ScanResult | null = null;
  let lastSeenMs = 0;
  return {
    acceptScan(scan) {
      const isRepeat =
        acceptedScan !== null &&
        isSamePackage(acceptedScan, scan) &&
        getTimeMs() - lastSeenMs < REPEAT_TIMEOUT_MS;
      if (!isRepeat) acceptedScan = scan;
      lastSeenMs = getTimeMs();
      return !isRepeat;
    },
    restartTimeout() {
      lastSeenMs = getTimeMs();
    },
  };
}
