import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  getOperation,
  OPERATION_ROWS,
  resolveSchema,
  sendIsolatedRequest,
  type JsonSchema,
} from './support/operations.ts';
import { createProviderRecords } from './support/provider-records.ts';
import { createTestServer } from './support/test-server.ts';

const REQUESTS_PER_OPERATION = Number(process.env.GENERATED_REQUEST_COUNT ?? 20);
const SEED = Number(process.env.GENERATED_REQUEST_SEED ?? 20270111);

const ANY_DATE = fc.oneof(
  fc.date({ min: new Date('2027-01-01'), max: new Date('2027-04-10'), noInvalidDate: true }),
  fc.date({ noInvalidDate: true }),
  fc.constantFrom(new Date('1900-01-01'), new Date('2999-12-31T23:59Z')),
);
const HOSTILE_TEXT = fc.constantFrom(
  '',
  ' ',
  '%',
  '_',
  "'; DROP TABLE shifts; --",
  '\u0000',
  '\ud800',
  '__proto__',
  '=1+1',
  '00:00',
  '23:59',
  '24:00',
  'true',
  'x'.repeat(3000),
);

function createArbitrary(unresolvedSchema: JsonSchema, recordIds: string[]): fc.Arbitrary<unknown> {
  const schema = resolveSchema(unresolvedSchema);
  const createChild = (child: JsonSchema) => createArbitrary(child, recordIds);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createChild));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => createChild({ ...schema, type })));
  if (schema.format === 'date-time') return ANY_DATE.map((date) => date.toISOString());
  if (schema.format === 'date') return ANY_DATE.map((date) => date.toISOString().slice(0, 10));
  switch (schema.type) {
    case 'string':
      return fc.oneof(fc.constantFrom(...recordIds), HOSTILE_TEXT, fc.string({ unit: 'binary' }));
    case 'number':
    case 'integer':
      return fc.oneof(
        fc.integer({ min: -2, max: 60 }),
        fc.double({ noNaN: true }),
        fc.maxSafeInteger(),
      );
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { maxLength: 3 });
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, child]) => [
            name,
            createChild(child),
          ]),
        ),
      );
    default:
      return fc.constant(null);
  }
}

// Most fields keep their valid value, so that a request gets past validation and into the service.
function createPartArbitrary(
  fieldSchemas: Record<string, JsonSchema>,
  validValues: Record<string, unknown> = {},
  recordIds: string[],
) {
  const fieldCount = Object.keys(fieldSchemas).length;
  const fields = Object.entries(fieldSchemas).map(([name, schema]) => [
    name,
    fc.oneof(
      { weight: Math.max(4, fieldCount * 3), arbitrary: fc.constant(validValues[name]) },
      { weight: 4, arbitrary: createArbitrary(schema, recordIds) },
      { weight: 1, arbitrary: fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constant(undefined)) },
    ),
  ]);
  return fc.record<Record<string, unknown>>(Object.fromEntries(fields));
}

it(
  'never answers 500 to requests generated from the OpenAPI schemas',
  { timeout: REQUESTS_PER_OPERATION * 15_000 },
  async () => {
    const server = await createTestServer();
    const provider = await createProviderRecords(server);
    const recordIds = Object.values(provider.ids);

    const failures = [];
    for (const { operationId, buildRequest, actor } of OPERATION_ROWS) {
      const { fields } = getOperation(operationId);
      const { file, ...validParts } = buildRequest(provider.ids);
      const { file: fileSchema, ...bodySchemas } = fields.body;
      const requestArbitrary = fc.record({
        params: createPartArbitrary(fields.params, validParts.params, recordIds),
        query: createPartArbitrary(fields.query, validParts.query, recordIds),
        body: validParts.body
          ? createPartArbitrary(bodySchemas, validParts.body, recordIds)
          : fc.constant(undefined),
        file:
          fileSchema && file
            ? fc.oneof(
                fc.constant(file),
                fc.uint8Array().map((bytes) => Buffer.from(bytes)),
                fc.nat(file.length).map((length) => file.subarray(0, length)),
              )
            : fc.constant(undefined),
      });
      for (const request of fc.sample(requestArbitrary, {
        numRuns: REQUESTS_PER_OPERATION,
        seed: SEED,
      })) {
        const { status } = await sendIsolatedRequest(
          server,
          provider[actor].token,
          operationId,
          request,
        );
        if (status >= 500) failures.push(`${operationId} ${JSON.stringify(request).slice(0, 500)}`);
      }
    }

    expect(failures).toEqual([]);
  },
);
