const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const SwaggerParser = require('@apidevtools/swagger-parser');

const OUTPUT_DIRECTORY = join(__dirname, '../build');

/**
 * Jest's global setup: resolves openapi.yaml for the in-memory API server. The parser cannot run
 * inside a test, where React Native's `window` global makes it look for a browser.
 */
module.exports = async function writeApiContract() {
  const contract = await SwaggerParser.dereference(
    join(__dirname, '../server/openapi.yaml'),
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    join(OUTPUT_DIRECTORY, 'openapi.json'),
    JSON.stringify(contract),
  );
};
