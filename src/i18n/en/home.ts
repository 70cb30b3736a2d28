export const home = {
  round: {
    title: 'Today’s round',
    toRemove: '{{total, number}} to remove',
    needPriceTag_one: '{{count, number}} needs a price tag',
    needPriceTag_other: '{{count, number}} need a price tag',
    done: '{{total, number}} done',
    start: 'Start round',
    continue: 'Continue round',
    finished: 'Round complete',
    noTasks: { title: 'All clear', detail: 'Nothing to remove and no price tags to change.' },
    noTerms: {
      title: 'Start with one shelf',
      detail:
        'Scan a package and enter its date. Shelfround tells you when to discount or remove it.',
    },
    scanFirstItem: 'Scan the first item',
  },
  counters: {
    expiredCount: 'Expired',
    toRemoveCount: 'To remove today',
    discountCount: 'Discount',
    expiringSoonCount: 'Expiring within 7 days',
  },
  shortCounters: {
    expiredCount: 'Expired',
    toRemoveCount: 'To remove',
    discountCount: 'Discount',
    expiringSoonCount: 'In 7 days',
  },
  chart: { title: 'Expiring by day', today: 'Today', empty: 'Nothing expires in the next 7 days.' },
  firstSteps: {
    title: 'First steps',
    Scan: { title: 'Scan an item', detail: 'Record its expiry date' },
    CatalogImport: { title: 'Import the catalog', detail: 'From your till’s Excel or CSV export' },
    Sections: { title: 'Set discounts', detail: 'Days and percent for each section' },
    Staff: { title: 'Add staff', detail: 'Everyone gets their own sign-in' },
  },
  stores: {
    title: 'Switch store',
    switchLabel: '{{name}}. Switch store',
    current: 'Current',
    opening: 'Opening',
    countersFailed: 'Couldn’t load the other stores’ counters. Tap to try again.',
  },
};
