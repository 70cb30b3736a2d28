export const sections = {
  title: 'Sections & discounts',
  intro:
    'Sections and their discounts apply to every store. Goods that are due move to Discount by themselves.',
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  lastDays_one: '{{count, number}} day before',
  lastDays_other: '{{count, number}} days before',
  noDiscount: 'no discount',
  add: 'Add section',
  new: 'New section',
  edit: 'Edit section',
  name: 'Section name',
  saved: '{{name}} saved',
  discount: 'Discount before expiry',
  discountHint: 'In every store of the chain',
  days: 'Days before expiry',
  percent: 'Discount, %',
  example: 'Today, goods dated up to {{date}} get −{{percent}}% until they are removed.',
  removedFirst_one:
    '{{count, number}} store removes goods at least this early, so it will discount nothing here.',
  removedFirst_other:
    '{{count, number}} stores remove goods at least this early, so they will discount nothing here.',
  order: {
    title: 'Floor order',
    action: 'Change the order',
    intro:
      'Put the sections in the order you walk the floor. The removal list follows it. Tap a name to pick its position.',
    position: '{{name}}, position {{position}}',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    moveTo: 'Move {{name}} to position',
  },
  delete: {
    action: 'Delete section',
    title: 'Delete {{name}}?',
    message: 'It disappears from every store. No item belongs to it.',
    done: '{{name}} deleted',
    blocked: 'This section can’t be deleted',
    fallback: 'Items with no other section go here.',
    inUse_one: 'Move its {{count, number}} item to another section first.',
    inUse_other: 'Move its {{count, number}} items to other sections first.',
  },
};
