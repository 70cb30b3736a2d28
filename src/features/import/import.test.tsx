import { screen, waitFor } from '@testing-library/react-native';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { pressControl } from '../../../dev/testing/render-app';

const RESULT = {
  createdCount: 3,
  updatedCount: 2,
  unchangedCount: 1,
  createdSectionNames: [],
  ignoredColumnNames: [],
  rowErrors: [],
  rowWarnings: [],
};

const createResponse = (body, status = 200) => ({ status, bodyText: JSON.stringify(body) });

async function renderImport(result = RESULT) {
  const { platform, renderEntry } = createAdminFixture();
  const { files } = platform;
  files.setUploadHandler(async () => createResponse(result));
  await renderEntry('Import catalog');
  const getQueries = () =>
    files.uploadRequests.map(({ url }) => Object.fromEntries(new URL(url).searchParams));
  return { files, getQueries };
}

describe('the preview', () => {
  it('is a dry run', async () => {
    const { getQueries } = await renderImport();

    await pressControl('Choose file');

    expect(await screen.findByLabelText('New: 3')).toBeOnTheScreen();
    expect(getQueries()).toMatchObject([{ dryRun: 'true' }]);
  });

  it('lists a problem by row number and cause', async () => {
    const rowErrors = [
      { rowNumber: 17, code: 'barcode_scientific_notation', value: '4.60703E+12' },
    ];
    await renderImport({ ...RESULT, rowErrors });

    await pressControl('Choose file');

    expect(await screen.findByText('Row 17')).toBeOnTheScreen();
    expect(screen.getByText(/saved as 4\.60703E\+12, so its digits are lost/)).toBeOnTheScreen();
  });

  it('offers no import when nothing would change', async () => {
    await renderImport({ ...RESULT, createdCount: 0, updatedCount: 0 });

    await pressControl('Choose file');

    expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('shows the progress of the upload', async () => {
    const { files } = await renderImport();
    files.setUploadHandler(({ onProgress }) => {
      onProgress({ transferredBytes: 40, totalBytes: 100 });
      return new Promise(() => {});
    });

    await pressControl('Choose file');

    expect(await screen.findByText('Uploading, 40%')).toBeOnTheScreen();
  });

  it('says how to save a file that is not UTF-8', async () => {
    const { files } = await renderImport();
    files.setUploadHandler(async () =>
      createResponse({ title: 'Refused', code: 'import_not_utf8' }, 422),
    );

    await pressControl('Choose file');

    expect(await screen.findByText(/pick “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    const { files } = await renderImport();
    files.setPickedFile({
      uri: 'memory://large.csv',
      name: 'large.csv',
      sizeBytes: 21 * 1024 * 1024,
    });

    await pressControl('Choose file');

    expect(await screen.findByText(/^The file is too large/)).toBeOnTheScreen();
    expect(files.uploadRequests).toEqual([]);
  });

  it('treats a page that is not from the API as a network failure', async () => {
    const { files } = await renderImport();
    files.setUploadHandler(async () => ({ status: 200, bodyText: '<html>Wi-Fi login</html>' }));

    await pressControl('Choose file');

    expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('repeats the clientOpId after a lost response', async () => {
    const { files, getQueries } = await renderImport();
    await pressControl('Choose file');
    await screen.findByText('Import 5 items');
    files.setUploadHandler(() => Promise.reject(new Error('The response was lost.')));
    await pressControl('Import 5 items');
    await screen.findByText(/^Can’t reach the server/);
    files.setUploadHandler(async () => createResponse(RESULT));

    await pressControl('Import 5 items');

    await screen.findByText('Import finished');
    const [, firstQuery, secondQuery] = getQueries();
    expect(secondQuery).toEqual({ clientOpId: firstQuery.clientOpId, dryRun: 'false' });
  });

  it('keeps the screen open until the result is known', async () => {
    const { files } = await renderImport();
    await pressControl('Choose file');
    await screen.findByText('Import 5 items');
    files.setUploadHandler(() => new Promise(() => {}));
    await pressControl('Import 5 items');
    await screen.findByText('Importing');

    await pressControl('Back');

    expect(screen.getByText('Importing')).toBeOnTheScreen();
  });
});

it('shares the template', async () => {
  const { files } = await renderImport();

  await pressControl('Share a template');

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ name: 'Catalog template.xlsx' }]));
});
