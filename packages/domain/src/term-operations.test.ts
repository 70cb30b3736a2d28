import { applyTermOperation } from '.';

const NOW = '2027-01-10T08:00:00.000Z';
const RULES = { userId: 'user', today: '2027-01-10', removalLeadDays: 0, discountDays: 3 };
const PRICE_TAG = { discountAppliedAt: NOW, discountPercent: 30 };

function buildTerm(fields) {
  return {
    id: 'term',
    expiryDate: '2027-03-01',
    quantity: 5,
    status: 'active',
    tagIds: [],
    discountAppliedAt: null,
    discountPercent: null,
    ...fields,
  };
}

function applyOperation(fields, context = {}) {
  const operation = { clientOpId: 'operation', occurredAt: NOW, ...fields };
  return applyTermOperation(operation, { ...RULES, ...context });
}

describe('create', () => {
  const create = { action: 'create', id: 'new', expiryDate: '2027-03-01', quantity: 3, tagIds: [] };

  it('sends a past date straight to removal', () => {
    expect(applyOperation({ ...create, expiryDate: '2027-01-09' }).term.status).toBe('to_remove');
  });

  it('refuses a date beyond ten years', () => {
    expect(applyOperation({ ...create, expiryDate: '2037-01-11' }).code).toBe('expiry_too_far');
  });

  it('adds its quantity and tags to the open term on that date', () => {
    const openTermOnDate = buildTerm({ tagIds: ['a'] });

    const { term } = applyOperation({ ...create, tagIds: ['a', 'b'] }, { openTermOnDate });

    expect(term).toMatchObject({ id: 'term', quantity: 8, tagIds: ['a', 'b'] });
  });

  it('clears the price tag of the term that it merges into', () => {
    const { term } = applyOperation(create, { openTermOnDate: buildTerm(PRICE_TAG) });

    expect(term.discountAppliedAt).toBeNull();
  });

  it('refuses a merge beyond the quantity limit', () => {
    const result = applyOperation(create, { openTermOnDate: buildTerm({ quantity: 999_998 }) });

    expect(result.code).toBe('quantity_limit_exceeded');
  });
});

describe('with pieces that a colleague added', () => {
  const context = { term: buildTerm({ quantity: 24 }) };
  const unseenPieces = {
    id: 'operation',
    expiryDate: '2027-03-01',
    quantity: 20,
    status: 'active',
  };

  it('keeps them on top of a recount', () => {
    const { term } = applyOperation({ action: 'edit', baseQuantity: 4, quantity: 6 }, context);

    expect(term.quantity).toBe(26);
  });

  it('keeps them open when the term is closed', () => {
    const { savedTerms } = applyOperation({ action: 'sold_out', baseQuantity: 4 }, context);

    expect(savedTerms).toMatchObject([{ status: 'sold_out', quantity: 4 }, unseenPieces]);
  });

  it('keeps them on the original date when the term moves', () => {
    const move = { action: 'edit', baseQuantity: 4, expiryDate: '2027-04-01' };

    const { savedTerms } = applyOperation(move, context);

    expect(savedTerms).toMatchObject([{ expiryDate: '2027-04-01', quantity: 4 }, unseenPieces]);
  });

  it('keeps them when the term is deleted', () => {
    const { savedTerms } = applyOperation({ action: 'delete', baseQuantity: 4 }, context);

    expect(savedTerms).toMatchObject([unseenPieces]);
  });

  it('still needs a price tag after one was applied to the others', () => {
    const operation = { action: 'discount_applied', baseQuantity: 4, discountPercent: 30 };

    expect(applyOperation(operation, context).term.discountAppliedAt).toBeNull();
  });
});

it('merges a term that moves onto an occupied date', () => {
  const openTermOnDate = buildTerm({ id: 'occupant', expiryDate: '2027-04-01', quantity: 2 });

  const result = applyOperation(
    { action: 'edit', expiryDate: '2027-04-01' },
    { term: buildTerm(), openTermOnDate },
  );

  expect(result).toMatchObject({
    term: { id: 'occupant', quantity: 7 },
    deletedTerm: { id: 'term', mergedIntoId: 'occupant' },
  });
});

it('records the number of pieces found on removal', () => {
  const result = applyOperation({ action: 'remove', quantity: 2 }, { term: buildTerm() });

  expect(result).toMatchObject({ term: { status: 'removed', quantity: 2 }, affectedQuantity: 2 });
});

it('ignores a second price tag with the same percent', () => {
  const operation = { action: 'discount_applied', discountPercent: 30 };

  expect(applyOperation(operation, { term: buildTerm(PRICE_TAG) }).outcome).toBe('unchanged');
});

describe('a closed term', () => {
  const context = { term: buildTerm({ status: 'removed' }) };

  it('ignores the action that closed it', () => {
    expect(applyOperation({ action: 'remove' }, context).outcome).toBe('unchanged');
  });

  it.each(['sold_out', 'edit', 'delete', 'discount_applied'])('refuses %s', (action) => {
    expect(applyOperation({ action }, context).code).toBe('term_closed');
  });
});
