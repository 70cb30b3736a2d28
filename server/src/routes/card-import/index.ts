import { LIMITS } from '@shelfround/domain';
import { selectLanguage } from '../../language';
import { createTemplate } from '../../services/card-import/create-template';
import { importCards, previewImport } from '../../services/card-import/import-cards';
import type { RoutePlugin } from '../route-plugin';
import { sendWorkbook, WORKBOOK_RESPONSE } from '../send-workbook';
import { createUploadQueue } from '../upload-queue';
import { importQuerySchema, importResultSchema } from './schemas';

// Each import takes a child process and a database connection.
const MAX_CONCURRENT_IMPORTS = 2;

export const cardImportRoutes: RoutePlugin = async (app) => {
  const enqueueUpload = createUploadQueue({
    maxFileBytes: LIMITS.importBytes,
    tooLargeCode: 'import_too_large',
    concurrency: MAX_CONCURRENT_IMPORTS,
  });

  app.post(
    '/cards/import',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Creates and updates the chain's cards from an .xlsx or CSV file",
        description: 'The body is multipart/form-data with the field `file`.',
        querystring: importQuerySchema,
        response: { 200: importResultSchema },
      },
    },
    (request) => {
      const { clientOpId, dryRun } = request.query;
      const runImport = dryRun === 'true' ? previewImport : importCards;
      return enqueueUpload(request, (file) =>
        runImport(app.dependencies, request.user, { clientOpId, file }),
      );
    },
  );

  app.get(
    '/cards/import/template',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Returns an empty catalog with the recognized columns',
        response: { 200: WORKBOOK_RESPONSE },
      },
    },
    async (request, reply) => {
      const language = selectLanguage(request.headers['accept-language']);
      return sendWorkbook(reply, 'catalog_template', createTemplate(language));
    },
  );
};
