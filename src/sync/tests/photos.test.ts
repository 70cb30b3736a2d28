import { ProblemError } from '../../../dev/memory-server';
import {
  buildOperation,
  createSyncFixture,
  failRequests,
  reconnectPhone,
  restartOffline,
  stallRequests,
} from '../../../dev/testing/sync-fixture';
import { waitUntil } from '../../../dev/testing/wait-until';

async function queuePhotoOffline() {
  const fixture = await createSyncFixture();
  const { server, phone } = fixture;
  const create = fixture.buildCreateCard();
  const photoId = phone.photos.addPhoto();
  phone.network.setConnected(false);
  await phone.engine.enqueue([create, buildOperation('setCardPhoto', { id: create.id, photoId })]);
  const getServerCard = () => server.database.cards.get(create.id);
  return { ...fixture, cardId: create.id, photoId, getServerCard };
}

it('shows a pending photo from its local file', async () => {
  const { phone, cardId, photoId } = await queuePhotoOffline();

  const photoUrl = phone.engine.data.cards.get(cardId)?.photoUrl ?? '';

  expect(phone.client.getMediaUrl(photoUrl, 'thumbnail')).toBe(phone.photos.getUri(photoId));
});

it('attaches the uploaded photo and deletes its file', async () => {
  const { phone, getServerCard } = await queuePhotoOffline();

  await reconnectPhone(phone);
  await waitUntil(() => phone.status.queuedOperations.length === 0);

  expect(getServerCard()?.photoUrl).toMatch(/^\/media\//);
  expect(phone.photos.blobs.size).toBe(0);
});

it('sends other operations while an upload hangs', async () => {
  const { phone, buildCreateTerm, getServerTerms } = await queuePhotoOffline();
  phone.interceptor = stallRequests('POST /media');
  await phone.engine.enqueue(buildCreateTerm());

  phone.network.setConnected(true);
  await phone.engine.syncNow();

  expect(getServerTerms()).toHaveLength(1);
});

it('saves the card without the photo, and uploads it after a restart', async () => {
  const { phone, getServerCard } = await queuePhotoOffline();
  phone.interceptor = failRequests('POST /media');
  phone.network.setConnected(true);
  await phone.engine.syncNow();
  expect(getServerCard()?.photoUrl).toBeNull();

  await restartOffline(phone);
  await reconnectPhone(phone);
  await waitUntil(() => phone.status.queuedOperations.length === 0);

  expect(getServerCard()?.photoUrl).toMatch(/^\/media\//);
});

it('drops a pending photo when a newer one replaces it', async () => {
  const { phone, cardId } = await queuePhotoOffline();
  const photoId = phone.photos.addPhoto();

  await phone.engine.enqueue(buildOperation('setCardPhoto', { id: cardId, photoId }));

  expect([...phone.photos.blobs.keys()]).toEqual([photoId]);
});

it('keeps a notice when the server refuses the photo', async () => {
  const { server, phone } = await queuePhotoOffline();
  server.setRoute('POST /media', () => {
    throw new ProblemError(422, 'photo_invalid');
  });

  await reconnectPhone(phone);
  await waitUntil(() => phone.status.queuedOperations.length === 0);

  expect(phone.status.notices).toMatchObject([{ title: 'Rye bread', reason: 'photo_invalid' }]);
});

it("keeps a notice when the photo's file is missing", async () => {
  const { phone } = await queuePhotoOffline();
  phone.photos.blobs.clear();

  await reconnectPhone(phone);
  await waitUntil(() => phone.status.queuedOperations.length === 0);

  expect(phone.status.notices).toMatchObject([{ reason: 'photo_missing' }]);
});
