export const tags = {
  title: 'Tags',
  empty: 'No tags yet',
  managerHint:
    'Tags mark terms, for example a promotion or a display. Everyone in the store can attach them and filter by them.',
  workerHint:
    'Attach tags when you enter a term, and filter the list by them. Your manager creates them.',
  new: 'New tag',
  editTitle: 'Edit tag',
  editLabel: 'Edit {{name}}',
  name: 'Name',
  namePlaceholder: 'For example, Promo',
  nameInUse: 'This store already has a tag with this name.',
  color: 'Color',
  colors: {
    green: 'Green',
    blue: 'Blue',
    amber: 'Amber',
    purple: 'Purple',
    pink: 'Pink',
    gray: 'Gray',
  },
  delete: {
    action: 'Delete tag',
    question: 'Delete “{{name}}”?',
    inUse_one: 'The tag comes off {{count, number}} term. The term itself stays.',
    inUse_other: 'The tag comes off {{count, number}} terms. The terms themselves stay.',
    unused: 'No term on the shelf has this tag.',
  },
};
