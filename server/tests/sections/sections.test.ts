import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Section } from '../../src/schemas/entities';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

async function listSections(): Promise<Section[]> {
  const { sections } = await chain.worker.sync();
  return sections.sort((left, right) => left.sortOrder - right.sortOrder);
}

async function listSectionIds(): Promise<string[]> {
  return (await listSections()).map(({ id }) => id);
}

async function getSectionUrl(name: string): Promise<string> {
  return `/sections/${(await listSections()).find((section) => section.name === name)?.id}`;
}

describe('POST /sections', () => {
  it('appends a section with no discount', async () => {
    const response = await chain.admin.post('/sections', { id: randomUUID(), name: 'Deli' });

    expect(response.json()).toMatchObject({ name: 'Deli', discountDays: 0, discountPercent: 0 });
    expect((await listSections()).at(-1)).toEqual(response.json());
  });

  it("refuses another section's name in any letter case", async () => {
    const response = await chain.admin.post('/sections', { id: randomUUID(), name: 'dairy' });

    expect(getProblem(response)).toEqual([409, 'name_in_use']);
  });

  it('ignores the flags of the system and fallback sections', async () => {
    const body = { id: randomUUID(), name: 'Deli', isSystem: true, isFallback: true };

    expect((await chain.admin.post('/sections', body)).json()).toMatchObject({
      isSystem: false,
      isFallback: false,
    });
  });
});

describe('PATCH /sections/:id', () => {
  it('syncs the new rule to every store', async () => {
    const colleague = await chain.addUser('worker', (await chain.addStore()).id);
    const { cursor } = await colleague.sync();
    const rule = { discountDays: 3, discountPercent: 30 };

    await chain.admin.patch(`/sections/${chain.section.id}`, rule);

    expect((await colleague.sync({ since: cursor })).sections).toMatchObject([
      { name: 'Dairy', ...rule },
    ]);
  });

  it.each([{ discountDays: 61 }, { discountDays: -1 }, { discountPercent: 91 }])(
    'refuses %o',
    async (rule) => {
      const response = await chain.admin.patch(`/sections/${chain.section.id}`, rule);

      expect(getProblem(response)).toEqual([400, 'validation_failed']);
    },
  );

  it('renames "Other"', async () => {
    const response = await chain.admin.patch(await getSectionUrl('Other'), { name: 'Unsorted' });

    expect(response.json()).toMatchObject({ name: 'Unsorted', isFallback: true });
  });

  it('refuses to change "Discount"', async () => {
    const response = await chain.admin.patch(await getSectionUrl('Discount'), { name: 'Sale' });

    expect(getProblem(response)).toEqual([403, 'section_protected']);
  });

  it('answers 404 for a deleted section', async () => {
    const section = await chain.addSection({ deletedAt: new Date() });

    expect(
      getProblem(await chain.admin.patch(`/sections/${section.id}`, { name: 'Deli' })),
    ).toEqual([404, 'not_found']);
  });
});

describe('DELETE /sections/:id', () => {
  it('answers with the tombstone that phones sync', async () => {
    const { cursor } = await chain.worker.sync();

    const response = await chain.admin.delete(await getSectionUrl('Bakery'));

    expect((await chain.worker.sync({ since: cursor })).deleted.sections).toEqual([
      response.json(),
    ]);
  });

  it('refuses while a card uses the section', async () => {
    expect(getProblem(await chain.admin.delete(`/sections/${chain.section.id}`))).toEqual([
      409,
      'section_in_use',
    ]);
  });

  it('deletes a section whose cards were deleted', async () => {
    await chain.admin.delete(`/cards/${chain.card.id}`);

    expect((await chain.admin.delete(`/sections/${chain.section.id}`)).statusCode).toBe(200);
  });

  it.each(['Other', 'Discount'])('refuses to delete "%s"', async (name) => {
    expect(getProblem(await chain.admin.delete(await getSectionUrl(name)))).toEqual([
      403,
      'section_protected',
    ]);
  });
});

describe('PUT /sections/order', () => {
  it('answers with the order that phones sync', async () => {
    const sectionIds = (await listSectionIds()).reverse();

    const response = await chain.admin.put('/sections/order', { sectionIds });

    expect(await listSectionIds()).toEqual(sectionIds);
    expect(response.json().sections).toEqual(await listSections());
  });

  it('puts the sections left out last, in their previous order', async () => {
    const [first, second, third, ...rest] = await listSectionIds();

    await chain.admin.put('/sections/order', { sectionIds: [third] });

    expect(await listSectionIds()).toEqual([third, first, second, ...rest]);
  });

  it('skips a section that was deleted meanwhile', async () => {
    const deleted = await chain.addSection({ deletedAt: new Date() });
    const sectionIds = (await listSectionIds()).reverse();

    await chain.admin.put('/sections/order', { sectionIds: [deleted.id, ...sectionIds] });

    expect(await listSectionIds()).toEqual(sectionIds);
  });
});
