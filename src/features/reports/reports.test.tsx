import { act, screen, waitFor } from '@testing-library/react-native';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { createAppFixture, fillField, pressControl } from '../../../dev/testing/render-app';

/** Exports, and returns the download request once its file has been shared. */
async function exportReport({ files }, label = 'Export to Excel') {
  await pressControl(label);
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  const [{ url, headers }] = files.downloadRequests;
  return { headers, query: Object.fromEntries(new URL(url).searchParams) };
}

async function renderReports() {
  const fixture = createAdminFixture({ role: 'manager' });
  await fixture.renderEntry('Reports');
  return fixture;
}

it('exports the terms of the next 7 days by default', async () => {
  const { platform, store } = await renderReports();

  const { query } = await exportReport(platform);

  expect(query).toEqual({
    type: 'expiring',
    storeId: store.id,
    from: '2027-01-10',
    to: '2027-01-17',
  });
});

it('switches to a past period for write-offs', async () => {
  const { platform } = await renderReports();
  await pressControl(/^Write-offs/, 'radio');

  const { query } = await exportReport(platform);

  expect(query).toMatchObject({ type: 'write_off', from: '2027-01-04', to: '2027-01-10' });
});

it('exports a period with a picked date', async () => {
  const { platform } = await renderReports();
  await pressControl(/^To:/);
  await fillField('To', '2027-02-01');
  await pressControl('OK');

  const { query } = await exportReport(platform);

  expect(query).toMatchObject({ from: '2027-01-10', to: '2027-02-01' });
});

it('counts the period from the date in the chosen store', async () => {
  const { server, platform, renderEntry } = createAdminFixture();
  const store = server.seedStore({ name: 'Waikiki', timezone: 'Pacific/Honolulu' });
  await renderEntry('Reports');
  await pressControl(/^Store:/);
  await pressControl('Waikiki', 'radio');

  const { query } = await exportReport(platform);

  expect(query).toMatchObject({ storeId: store.id, from: '2027-01-09' });
});

it('asks for the report in the language of the app', async () => {
  const { platform, renderSignedIn } = createAppFixture({
    role: 'manager',
    locale: { languageTag: 'ru-RU' },
  });
  await renderSignedIn();
  await pressControl('Ещё', 'tab');
  await pressControl(/^Отчёты/);

  const { headers } = await exportReport(platform, 'Выгрузить в Excel');

  expect(headers['accept-language']).toBe('ru');
});

it('says why the server refused the report', async () => {
  const { platform } = await renderReports();
  const bodyText = JSON.stringify({ title: 'Unavailable', code: 'service_unavailable' });
  platform.files.setDownloadHandler(async () => ({ ok: false, status: 503, bodyText }));

  await pressControl('Export to Excel');

  expect(await screen.findByText(/^The server is busy/)).toBeOnTheScreen();
});

describe('a running download', () => {
  async function startDownload() {
    const { files } = (await renderReports()).platform;
    files.setDownloadHandler(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await pressControl('Export to Excel');
    await waitFor(() => expect(files.downloadRequests).toHaveLength(1));
    return files.downloadRequests[0];
  }

  it('shows the received size', async () => {
    const { onProgress } = await startDownload();

    await act(async () => onProgress({ transferredBytes: 2048, totalBytes: null }));

    expect(await screen.findByText('2 KB downloaded')).toBeOnTheScreen();
  });

  it('is cancelled without an error', async () => {
    const { signal } = await startDownload();

    await pressControl('Cancel');

    await screen.findByText('Export to Excel');
    expect(signal.aborted).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is aborted when the screen is left', async () => {
    const { signal } = await startDownload();

    await pressControl('Back');

    expect(signal.aborted).toBe(true);
  });
});
