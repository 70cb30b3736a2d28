import { and, eq, isNull, lt, notExists, sql, type SQL } from 'drizzle-orm';
import { MS_PER_DAY } from '../../clock';
import type { Transaction } from '../../db/database';
import { cards, media, users } from '../../db/schema';
import { idSchema } from '../../schemas/fields';
import type { ServiceContext } from '../context';
import { PHOTO_URL_PREFIX } from './photos';

/** Phones that have not synced show a card's previous photo for this long. */
export const DETACHED_PHOTO_RETENTION_MS = 90 * MS_PER_DAY;

export interface PhotoChange {
  chainId: string;
  previousUrl?: string | null;
  nextUrl?: string | null;
}

function matchPhoto(chainId: string, url: string): SQL | undefined {
  const id = idSchema.safeParse(url.slice(PHOTO_URL_PREFIX.length)).data;
  return id ? and(eq(media.id, id), eq(media.chainId, chainId)) : sql`false`;
}

/** Call it in the transaction in which a card gains, replaces or loses its photo. */
export async function recordPhotoChange(
  tx: Transaction,
  { chainId, previousUrl, nextUrl }: PhotoChange,
  now: Date,
): Promise<void> {
  if (previousUrl) {
    await tx.update(media).set({ detachedAt: now }).where(matchPhoto(chainId, previousUrl));
  }
  if (nextUrl) {
    await tx
      .update(media)
      .set({ detachedAt: null, pendingUserId: null })
      .where(matchPhoto(chainId, nextUrl));
  }
}

/**
 * Deletes the photos that no card has shown during the retention period. An upload that has never
 * been on a card stays while its uploader is active, because their phone may yet send that write.
 */
export async function deleteUnusedPhotos({ db, clock }: ServiceContext): Promise<void> {
  const activeUploader = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, media.pendingUserId), eq(users.active, true)));
  // Several cards can share a photo.
  const referringCards = db
    .select({ id: cards.id })
    .from(cards)
    .where(
      and(eq(cards.photoUrl, sql`${PHOTO_URL_PREFIX} || ${media.id}`), isNull(cards.deletedAt)),
    );
  const cutoff = new Date(clock().getTime() - DETACHED_PHOTO_RETENTION_MS);
  await db
    .delete(media)
    .where(and(lt(media.detachedAt, cutoff), notExists(activeUploader), notExists(referringCards)));
}
