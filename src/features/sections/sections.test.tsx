import { act, screen } from '@testing-library/react-native';
import { ProblemError } from '../../../dev/memory-server';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { fillField, pressControl } from '../../../dev/testing/render-app';

const toggleDiscount = () => pressControl('Discount before expiry', 'switch');

it('shows a saved discount rule in the list', async () => {
  await createAdminFixture().renderEntry('Sections');
  await pressControl(/Dairy/);
  await toggleDiscount();
  await fillField('Days before expiry', '4');
  await fillField('Discount, %', '25');

  await pressControl('Save');

  await screen.findByText('Dairy saved');
  expect(screen.getByRole('button', { name: 'Dairy' })).toHaveTextContent(/4 days before.*−25%/);
});

it('saves a rule that is switched off as zero days and percent', async () => {
  const { server, sections, writes, renderEntry } = createAdminFixture();
  server.seedSection({ id: sections.dairy.id, discountDays: 3, discountPercent: 30 });
  await renderEntry('Sections');
  await pressControl(/Dairy/);
  await toggleDiscount();

  await pressControl('Save');

  await screen.findByText('Dairy saved');
  expect(writes).toEqual([{ id: sections.dairy.id, discountDays: 0, discountPercent: 0 }]);
});

it('warns when a store removes goods before the discount would start', async () => {
  const { server, renderEntry } = createAdminFixture();
  server.seedStore({ removalLeadDays: 3 });
  await renderEntry('Sections');
  await pressControl(/Dairy/);

  await toggleDiscount();

  expect(screen.getByText(/^1 store removes goods at least this early/)).toBeOnTheScreen();
});

it('names a section name that is in use', async () => {
  const { server, renderEntry } = createAdminFixture();
  server.setRoute('POST /sections', () => {
    throw new ProblemError(409, 'name_in_use');
  });
  await renderEntry('Sections');
  await pressControl('Add section');
  await fillField('Section name', 'Dairy');

  await pressControl('Save');

  expect(await screen.findByText('This name is already taken.')).toBeOnTheScreen();
});

it.each([
  ['Dairy', 'Move its 1 item to another section first.'],
  ['Other', 'Items with no other section go here.'],
])('says why %s cannot be deleted', async (name, reason) => {
  const { server, sections, renderEntry } = createAdminFixture();
  server.seedCard({ sectionId: sections.dairy.id });
  await renderEntry('Sections');

  await pressControl(new RegExp(name));

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText('Delete section')).toBeNull();
});

describe('the floor order', () => {
  async function renderOrder() {
    const fixture = createAdminFixture();
    await fixture.renderEntry('Sections');
    await pressControl('Change the order');
    return fixture;
  }

  it('is saved after a section moves one step', async () => {
    const { sections, writes } = await renderOrder();
    await pressControl('Move Bakery up');

    await pressControl('Save');

    await screen.findByText('Add section');
    expect(writes).toEqual([
      { sectionIds: [sections.bakery.id, sections.dairy.id, sections.other.id] },
    ]);
  });

  it('moves a section to a picked position', async () => {
    await renderOrder();

    await pressControl('Dairy, position 1');
    await pressControl('3 · Other', 'radio');

    expect(screen.getByLabelText('Dairy, position 3')).toBeOnTheScreen();
  });

  it('keeps the draft when another admin adds a section', async () => {
    const { server } = await renderOrder();
    await pressControl('Move Bakery up');

    await act(async () => server.seedSection({ name: 'Frozen' }));

    expect(await screen.findByLabelText('Frozen, position 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bakery, position 1')).toBeOnTheScreen();
  });
});
