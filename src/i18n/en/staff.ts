export const staff = {
  title: 'Staff',
  search: 'Search name, email or store',
  wholeChain: 'Whole chain',
  ownName: '{{name}} (you)',
  noMatch: 'Nobody found',
  noMatchHint: 'Try part of a name, an email or a store.',
  emptyTitle: 'It’s only you so far',
  emptyMessage: 'Add your staff. Everyone gets their own sign-in and sees only their store.',
  add: 'Add person',
  new: 'New person',
  edit: 'Edit person',
  create: 'Create account',
  name: 'Name',
  role: 'Role',
  roles: {
    worker: {
      short: 'Worker',
      description: 'Scans items and does the daily round',
    },
    manager: {
      short: 'Manager',
      description: 'Also tags, removal criteria and reports',
    },
    admin: {
      short: 'Admin',
      description: 'All stores, staff and the subscription',
    },
  },
  passwordHint: 'A strong one is ready. You can share it in the next step.',
  proposePassword: 'Suggest another password',
  saved: '{{name}} saved',
  accountGroup: 'Account',
  ownAccount:
    'This is your own account. You can’t delete it, and you change its password in Settings.',
  credentials: {
    createdTitle: '{{name}} can sign in',
    createdMessage: 'Pass these details on. They can change the password in Settings.',
    shownOnce: 'The password is shown only now. If it gets lost, reset it.',
    share: 'Share sign-in details',
    message: 'Your Shelfround sign-in for {{chainName}}\nEmail: {{email}}\nPassword: {{password}}',
  },
  reset: {
    action: 'Reset password',
    title: 'Reset the password?',
    message:
      'The old password stops working, and they are signed out on every phone. You get a new password to pass on.',
    confirm: 'Create new password',
    doneTitle: 'New password',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete {{name}}?',
    message:
      'They are signed out at once. What they did stays in the reports, and you can add them again later.',
    done: '{{name}} deleted',
  },
};
