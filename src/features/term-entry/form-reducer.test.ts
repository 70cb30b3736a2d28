import { createFormState, reduceTermForm } from './form-reducer';
import { createBlankRow } from './term-row';

const SELECT_QUANTITY = { type: 'selectField', field: 'quantity' };

/** A string stands for its digit keys. */
function getRowAfter(...inputs) {
  const actions = inputs.flatMap((input) =>
    typeof input === 'string' ? [...input].map((digit) => ({ type: 'digit', digit })) : input,
  );
  return actions.reduce(reduceTermForm, createFormState(createBlankRow(() => 'id'))).row;
}

it('takes at most eight date digits', () => {
  expect(getRowAfter('150320289').dateDigits).toBe('15032028');
});

it('deletes the last digit', () => {
  expect(getRowAfter('150', { type: 'backspace' }).dateDigits).toBe('15');
});

it('starts a new date with the first digit after a picked one', () => {
  expect(getRowAfter({ type: 'setDate', dateDigits: '15032028' }, '13').dateDigits).toBe('13');
});

it('continues the date after the quantity was stepped', () => {
  expect(getRowAfter('15', { type: 'stepQuantity', step: 1 }, '03').dateDigits).toBe('1503');
});

it('replaces the default quantity with the typed one', () => {
  expect(getRowAfter(SELECT_QUANTITY, '24').quantity).toBe(24);
});

it('ignores a digit that exceeds the quantity limit', () => {
  expect(getRowAfter(SELECT_QUANTITY, '2000000').quantity).toBe(200_000);
});

it('clears only the active field', () => {
  expect(getRowAfter('13', SELECT_QUANTITY, { type: 'clear' })).toMatchObject({
    dateDigits: '13',
    quantity: 0,
  });
});

it('deselects a tag on its second toggle', () => {
  const toggle = { type: 'toggleTag', tagId: 'promo' };

  expect(getRowAfter(toggle, toggle).tagIds).toEqual([]);
});
