import { readFileSync, writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from '../src/openapi/document.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
const documentText = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputUrl, documentText);
} else if (readFileSync(outputUrl, 'utf8') !== documentText) {
  console.error('openapi.json differs from the validators. Run `npm run generate:api`.');
  process.exitCode = 1;
}
