import { LIMITS } from '@shelfround/domain';
import pLimit from 'p-limit';
import { selectLanguage } from '../../language';
import { createTemplate } from '../../services/card-import/create-template';
import { importCards, previewImport } from '../../services/card-import/import-cards';
import { readUpload } from '../read-upload';
import type { RoutePlugin } from '../route-plugin';
import { sendWorkbook, WORKBOOK_RESPONSE } from '../send-workbook';
import { importQuerySchema, importResultSchema } from './schemas';

// Each import takes a child process and a database connection; further ones wait their turn.
const MAX_CONCURRENT_IMPORTS = 2;

export const cardImportRoutes: RoutePlugin = async (app) => {
  const runLimited = pLimit(MAX_CONCURRENT_IMPORTS);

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
    async (request) => {
      const { clientOpId, dryRun } = request.query;
      const file = await readUpload(request, LIMITS.importBytes, 'import_too_large');
      const runImport = dryRun === 'true' ? previewImport : importCards;
      return runLimited(() => runImport(app.dependencies, request.user, { clientOpId, file }));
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
