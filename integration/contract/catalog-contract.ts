import { randomUUID } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { createJpegBlob } from '../support/photo';
import {
  createContractFixture,
  createDeleteOptions,
  type ContractServer,
} from './contract-fixture';

export function defineCatalogContract(getServer: () => ContractServer): void {
  it('returns the existing card for another form of its barcode', async () => {
    const { card, addCard } = await createContractFixture(getServer());

    expect(await addCard('Milk', `0${card.barcode}`)).toEqual(card);
  });

  it("refuses to change a card's barcode to another card's", async () => {
    const { api, card, addCard } = await createContractFixture(getServer());
    const { id } = await addCard('Rye bread');
    const body = { clientOpId: randomUUID(), barcode: card.barcode };

    const result = api.PATCH('/cards/{id}', { params: { path: { id } }, body });

    await expect(result).rejects.toMatchObject({ status: 409, code: 'barcode_in_use' });
  });

  it('refuses to delete a card that has terms', async () => {
    const { api, card, createTerm } = await createContractFixture(getServer());
    await createTerm();

    const result = api.DELETE('/cards/{id}', createDeleteOptions(card.id));

    await expect(result).rejects.toMatchObject({ status: 409, code: 'card_in_use' });
  });

  it('returns the existing tag for the same name in another letter case', async () => {
    const { createTag } = await createContractFixture(getServer());
    const tag = await createTag('Promo');

    expect(await createTag('PROMO')).toEqual(tag);
  });

  it('removes a deleted tag from its terms', async () => {
    const { api, createTag, createTerm, sync } = await createContractFixture(getServer());
    const tag = await createTag('Promo');
    await createTerm({ tagIds: [tag.id] });

    await api.DELETE('/tags/{id}', createDeleteOptions(tag.id));

    expect((await sync()).terms).toMatchObject([{ tagIds: [] }]);
  });

  it("ignores a deleted tag's id in a new term", async () => {
    const { api, createTag, createTerm } = await createContractFixture(getServer());
    const tag = await createTag('Promo');
    await api.DELETE('/tags/{id}', createDeleteOptions(tag.id));

    expect(await createTerm({ tagIds: [tag.id] })).toMatchObject({ tagIds: [] });
  });

  it('answers a repeated upload with the same address', async () => {
    const { serverUrl, fetch } = getServer();
    const { session } = await createContractFixture(getServer());
    const url = `${serverUrl}/media?clientOpId=${randomUUID()}`;
    const body = new FormData();
    body.append('file', await createJpegBlob(), 'photo.jpg');
    const request = {
      method: 'POST',
      headers: { authorization: `Bearer ${session.accessToken}` },
      body,
    };
    const first = await (await fetch(url, request)).json();

    const repeat = await (await fetch(url, request)).json();

    expect(first).toEqual({ url: expect.stringMatching(/^\/media\//) });
    expect(repeat).toEqual(first);
  });

  it('answers 404 for an unknown barcode', async () => {
    const { api } = await createContractFixture(getServer());

    const result = api.GET('/lookup/{barcode}', { params: { path: { barcode: '4600000000017' } } });

    await expect(result).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });
}
