import type { JsonSchema, OpenApiOperation } from './openapi-routes';

export interface Mutation {
  location: 'path' | 'query' | 'body';
  /** Replaces the same fields of a valid request. */
  fields: Record<string, unknown>;
}

const VALUES_BY_FORMAT: Record<string, unknown[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000', "' or 1=1 --"],
  date: ['2027-02-30', '0000-01-01', '1900-01-01', '9999-12-31', '+275760-09-13', 'infinity'],
  'date-time': ['2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
};

const TEXT_VALUES = ['', '\ud800', `%_\\'"{}$1`, 'Mars/Olympus', '__proto__', 'x'.repeat(3_000)];
const NUMBER_VALUES = [-1, 0, 1.5, 2 ** 31, 2 ** 63, 1e308, 'NaN'];

/** Returns values of the wrong type, values out of range, and valid values at the extremes. */
function listValues(schema: JsonSchema): unknown[] {
  if (schema.anyOf) return schema.anyOf.flatMap(listValues);
  const { format, maxLength, maximum, items, properties = {} } = schema;
  switch ([schema.type].flat()[0]) {
    case 'string':
      if (format && format in VALUES_BY_FORMAT) return ['a\0b', ...VALUES_BY_FORMAT[format]];
      // "İ" becomes two characters in lower case, and "😀" is two UTF-16 code units.
      return [
        'a\0b',
        ...TEXT_VALUES,
        'İ'.repeat(maxLength ?? 1),
        '😀'.repeat((maxLength ?? 2) / 2),
      ];
    case 'integer':
    case 'number':
      return [...NUMBER_VALUES, maximum];
    case 'array':
      return listValues(items ?? {}).flatMap((value) => [[value], Array(2_000).fill(value)]);
    case 'object':
      return Object.entries(properties).flatMap(([name, property]) =>
        listValues(property).map((value) => ({ ...getEnumFields(schema), [name]: value })),
      );
    default:
      return [];
  }
}

/** Returns the first allowed value of each enum, which selects the variant of a union. */
function getEnumFields({ properties = {} }: JsonSchema): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).flatMap(([name, property]) =>
      property.enum ? [[name, property.enum[0]]] : [],
    ),
  );
}

/** Returns one mutation for each field of `operation` and each value that may break it. */
export function listMutations({ parameters = [], requestBody }: OpenApiOperation): Mutation[] {
  const mutations: Mutation[] = parameters.flatMap(({ name, in: location, schema }) =>
    listValues(schema).map((value) => ({ location, fields: { [name]: value } })),
  );

  const bodySchema = requestBody?.content['application/json']?.schema ?? {};
  for (const variant of bodySchema.oneOf ?? [bodySchema]) {
    const variantFields = bodySchema.oneOf ? getEnumFields(variant) : {};
    for (const [name, schema] of Object.entries(variant.properties ?? {})) {
      for (const value of [undefined, null, {}, ...listValues(schema)]) {
        mutations.push({ location: 'body', fields: { ...variantFields, [name]: value } });
      }
    }
  }
  return mutations;
}
