import { screen } from '@testing-library/react-native';
import { addDays } from '@shelfround/domain';
import { createAppFixture, pressControl, TODAY } from './render-app';

/** An app fixture for the daily screens. Dairy is discounted by 30% for 3 days. */
export function createStockFixture(options = {}) {
  const fixture = createAppFixture(options);
  const { server, sections } = fixture;
  server.seedSection({ id: sections.dairy.id, discountDays: 3, discountPercent: 30 });

  /** Seeds a card with the title `title` and one term of it. */
  function seedStock(title, { daysLeft = 30, section = 'bakery', ...fields } = {}) {
    const card = server.seedCard({ title, sectionId: sections[section].id });
    return server.seedTerm({ itemId: card.id, expiryDate: addDays(TODAY, daysLeft), ...fields });
  }

  async function renderTab(name) {
    const app = await fixture.renderSignedIn();
    await pressControl(new RegExp(`^${name}`), 'tab');
    return app;
  }

  const getStoredTerm = ({ id }) => server.database.terms.get(id);
  return { ...fixture, seedStock, renderTab, getStoredTerm };
}

/** Returns those of `titles` that are on the current screen, from top to bottom. */
export function getVisibleTitles(titles) {
  const elements = screen.queryAllByText(new RegExp(`^(${titles.join('|')})$`));
  return elements.map((element) => element.props.children);
}
