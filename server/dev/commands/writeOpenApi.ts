import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../openApi.js';

await writeFile('openapi.json', `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`);
