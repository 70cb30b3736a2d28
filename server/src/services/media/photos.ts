import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { media } from '../../db/schema';
import { requireFound } from '../../problem-error';
import type { User } from '../../schemas/entities';
import type { ServiceContext } from '../context';
import { runOnce } from '../operations';
import { encodePhoto } from './encode-photo';

export const PHOTO_URL_PREFIX = '/media/';

export function getPhotoUrl(mediaId: string): string {
  return `${PHOTO_URL_PREFIX}${mediaId}`;
}

export async function savePhoto(
  { db, clock }: ServiceContext,
  user: User,
  { clientOpId, bytes }: { clientOpId: string; bytes: Buffer },
): Promise<{ url: string; isCreated: boolean }> {
  const photo = await encodePhoto(bytes);
  const operation = { user, clientOpId, kind: 'media' };
  const { resultId, isRepeat } = await runOnce(db, operation, async (tx) => {
    const id = randomUUID();
    const now = clock();
    await tx.insert(media).values({
      ...photo,
      id,
      chainId: user.chainId,
      createdAt: now,
      pendingUserId: user.id,
      detachedAt: now,
    });
    return { resultId: id };
  });
  return { url: getPhotoUrl(resultId), isCreated: !isRepeat };
}

export async function readPhoto(db: Queryable, id: string, size?: 'thumbnail'): Promise<Buffer> {
  const [row] = await db
    .select({ bytes: size === 'thumbnail' ? media.thumbnail : media.image })
    .from(media)
    .where(eq(media.id, id));
  return requireFound(row, `Photo ${id}`).bytes;
}
