import openApi from '../../../server/openapi.json';
import { catalogImport } from '../../i18n/en/import';

it('has a text for every row problem that the server reports', () => {
  const { rowErrors, rowWarnings } = openApi.components.schemas.ImportResult.properties;
  const codes = [rowErrors, rowWarnings].flatMap(({ items }) => items.properties.code.enum);

  expect(Object.keys(catalogImport.problems).sort()).toEqual(codes.sort());
});
