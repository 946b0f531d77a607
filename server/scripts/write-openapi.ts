import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/routes/index.ts';

const outputFile = new URL('../openapi.json', import.meta.url);
writeFileSync(outputFile, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
