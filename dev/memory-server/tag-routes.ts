import { canManageStore } from '@shelfround/domain';
import type { Tag, User } from '../../src/api/types';
import type { TagFields } from '../../src/sync/types';
import { ProblemError, requireFound, type MemoryDatabase } from './database';
import type { RouteRequest, Routes, Tombstone, WriteInput } from './route-types';

type CreateInput = WriteInput & TagFields & { storeId: string };

function requireManagedStore(database: MemoryDatabase, user: User, storeId: string): void {
  database.requireStore(user, storeId);
  if (!canManageStore(user.role)) throw new ProblemError(403, 'forbidden');
}

function requireManagedTag(database: MemoryDatabase, user: User, tagId: string): Tag {
  const tag = requireFound(database.tags.get(tagId));
  requireManagedStore(database, user, tag.storeId);
  return tag;
}

function findTagByName(database: MemoryDatabase, storeId: string, name: string): Tag | undefined {
  return [...database.tags.values()].find(
    (tag) =>
      tag.storeId === storeId && !tag.deleted && tag.name.toLowerCase() === name.toLowerCase(),
  );
}

function createTag({ database, input, getUser }: RouteRequest<CreateInput>): Tag | undefined {
  const user = getUser();
  const { clientOpId, ...fields } = input;
  const resultId = database.writeOnce(user, clientOpId, () => {
    requireManagedStore(database, user, fields.storeId);
    const existing = findTagByName(database, fields.storeId, fields.name);
    return existing ?? database.saveRow(database.tags, fields);
  });
  return database.tags.get(resultId);
}

function updateTag({
  database,
  input,
  getUser,
}: RouteRequest<WriteInput & Partial<TagFields>>): Tag | undefined {
  const user = getUser();
  const { clientOpId, ...fields } = input;
  const resultId = database.writeOnce(user, clientOpId, () => {
    const tag = { ...requireManagedTag(database, user, fields.id), ...fields };
    const owner = findTagByName(database, tag.storeId, tag.name) ?? tag;
    if (owner.id !== tag.id) throw new ProblemError(409, 'name_in_use');
    return database.saveRow(database.tags, tag);
  });
  return database.tags.get(resultId);
}

function deleteTag({ database, input, getUser }: RouteRequest<WriteInput>): Tombstone {
  const user = getUser();
  const id = database.writeOnce(user, input.clientOpId, () => {
    const tag = requireManagedTag(database, user, input.id);
    for (const term of database.terms.values()) {
      const tagIds = term.tagIds.filter((tagId) => tagId !== tag.id);
      if (tagIds.length < term.tagIds.length) database.saveRow(database.terms, { ...term, tagIds });
    }
    return database.saveRow(database.tags, { ...tag, deleted: true });
  });
  return { id, version: database.tags.get(id)?.version ?? 0 };
}

export const TAG_ROUTES: Routes = {
  'POST /tags': createTag,
  'PATCH /tags/:id': updateTag,
  'DELETE /tags/:id': deleteTag,
};
