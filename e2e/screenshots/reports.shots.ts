import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';
import { getButton, getOption, goBack, openMoreEntry } from '../support/more-menu';
import { failRequests, holdRequests } from '../support/server-states';

test('reports', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Reports');
  await captureState(page, 'reports');

  await getOption(page, 'Write-offs').click();
  const releaseRequests = await holdRequests(page, '**/reports*');
  await getButton(page, 'Export to Excel').click();
  await captureState(page, 'reports-preparing');

  releaseRequests();
  await page.getByText('The report is ready').waitFor();
  await captureState(page, 'reports-ready');

  await page.context().setOffline(true);
  await getButton(page, 'Export to Excel').click();
  await page.getByText('Can’t reach the server').waitFor();
  await captureState(page, 'reports-offline');
});

test('insights', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  const releaseRequests = await holdRequests(page, '**/statistics*');
  await openMoreEntry(page, 'Insights');
  await captureState(page, 'insights-loading');

  releaseRequests();
  await page.getByText('Pieces written off by week').waitFor();
  await captureState(page, 'insights');

  await page.getByText('Removed after expiry').scrollIntoViewIfNeeded();
  await captureState(page, 'insights-sections');

  await getButton(page, 'Last 6 weeks').click();
  await getOption(page, 'Last 12 weeks').click();
  await getButton(page, 'Harbour Street').click();
  await captureState(page, 'insights-store-choice');

  await getOption(page, 'Whole chain').click();
  await page.getByText('Written off', { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'insights-whole-chain');
});

test('insights with nothing to show', async ({ openPhone, server }) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await failRequests(page, '**/statistics*', 403, 'forbidden');
  await openMoreEntry(page, 'Insights');
  await page.getByText('Not available for your role').waitFor();
  await captureState(page, 'insights-no-permission');
  await goBack(page);

  await failRequests(page, '**/statistics*');
  await openMoreEntry(page, 'Insights');
  await page.getByText('Couldn’t load this').waitFor();
  await captureState(page, 'insights-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await getButton(page, 'Try again').click();
  await page.getByText('You’re offline').waitFor();
  await captureState(page, 'insights-offline');

  await page.context().setOffline(false);
  await page.getByText('Nothing written off').waitFor();
  await captureState(page, 'insights-empty');
});
