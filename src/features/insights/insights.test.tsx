import { screen, waitFor } from '@testing-library/react-native';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { pressControl } from '../../../dev/testing/render-app';

const EMPTY_STATISTICS = {
  writtenOffQuantity: 0,
  previousWrittenOffQuantity: 0,
  weeks: [],
  topItems: [],
  topSections: [],
  discountedTermCount: 0,
  discountedSoldOutCount: 0,
  removedTermCount: 0,
  removedAfterExpiryCount: 0,
};

const STATISTICS = {
  ...EMPTY_STATISTICS,
  writtenOffQuantity: 41,
  previousWrittenOffQuantity: 50,
  weeks: [{ startDate: '2027-01-04', quantity: 41, previousQuantity: 50 }],
  discountedTermCount: 7,
  discountedSoldOutCount: 5,
  removedTermCount: 9,
};

async function renderInsights(statistics, createdAt = '2026-01-01T00:00:00Z') {
  const fixture = createAdminFixture();
  const queries = [];
  fixture.server.seedStore();
  fixture.server.updateChain({ createdAt });
  fixture.server.setRoute('GET /statistics', ({ input }) => {
    queries.push(input);
    return statistics;
  });
  await fixture.renderEntry('Insights');
  return { ...fixture, queries };
}

it('compares the write-offs with the previous period', async () => {
  await renderInsights(STATISTICS);

  expect(await screen.findByText('18% fewer')).toBeOnTheScreen();
});

it('shows no trend when the chain is younger than the previous period', async () => {
  await renderInsights(STATISTICS, '2026-11-01T00:00:00Z');

  await screen.findByText('Written off');
  expect(screen.queryByText('18% fewer')).toBeNull();
});

it('shows the share of discounted terms that sold out', async () => {
  await renderInsights(STATISTICS);

  expect(await screen.findByText('71%')).toBeOnTheScreen();
});

it('describes each week of the chart for screen readers', async () => {
  await renderInsights(STATISTICS);

  expect(
    await screen.findByLabelText('Week of 4 Jan: 41, against 50 in the previous period'),
  ).toBeOnTheScreen();
});

it('says what fills an empty period', async () => {
  await renderInsights(EMPTY_STATISTICS);

  expect(await screen.findByText(/^Charts appear once staff remove/)).toBeOnTheScreen();
});

it('asks for the whole chain without a storeId', async () => {
  const { queries } = await renderInsights(STATISTICS);

  await pressControl('Store 1');
  await pressControl('Whole chain', 'radio');

  await waitFor(() => expect(queries.at(-1)).toEqual({ from: '2026-11-30', to: '2027-01-10' }));
});

it('opens the write-off report for the shown period', async () => {
  await renderInsights(STATISTICS);

  await pressControl('Export write-offs');

  expect(screen.getByRole('radio', { name: /^Write-offs/ })).toBeChecked();
  expect(screen.getByLabelText('From: 30 Nov 2026')).toBeOnTheScreen();
});
