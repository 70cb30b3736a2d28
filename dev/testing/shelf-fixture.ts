import { addDays } from '@shelfround/domain';
import { ShelfIndex } from '../../src/sync/shelf';
import { createMemoryServer } from '../memory-server';
import { MemorySyncData } from './memory-sync-data';

export const TODAY = '2027-01-10';

/** A read model over rows that the test saves directly. Dairy is discounted by 30% for 3 days. */
export function createShelfFixture({ today = TODAY, timezone = 'UTC' } = {}) {
  const server = createMemoryServer(() => new Date(`${today}T08:00:00Z`));
  const { chain, store, sections } = server.seedChain({ timezone });
  const data = new MemorySyncData(server.seedUser(), chain, store);
  const dairy = { ...sections.dairy, discountDays: 3, discountPercent: 30 };
  const { bakery } = sections;
  data.saveRows('sections', Object.values({ ...sections, dairy }));

  const scheduledTasks = [];
  const shelf = new ShelfIndex(data, today, (task) => {
    scheduledTasks.push(task);
    return () => scheduledTasks.splice(scheduledTasks.indexOf(task), 1);
  });
  // The first query builds the index, so that later rows take the incremental path.
  shelf.getCounters();

  function addCard(fields = {}) {
    const card = server.seedCard({ sectionId: bakery.id, ...fields });
    data.saveRows('cards', [card]);
    return card;
  }

  function addTerm({ daysLeft = 30, card = addCard(), ...fields } = {}) {
    const expiryDate = addDays(today, daysLeft);
    const term = server.seedTerm({ itemId: card.id, expiryDate, ...fields });
    data.saveRows('terms', [term]);
    return term;
  }

  return { shelf, data, dairy, bakery, scheduledTasks, addCard, addTerm };
}
