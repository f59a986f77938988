/** Fails when a bundle that `expo export --source-maps` wrote is too large or holds dev code. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_MEGABYTES = 8;

const [outputDirectory = 'dist'] = process.argv.slice(2);

const bundlePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
  .filter((name) => name.endsWith('.hbc'))
  .map((name) => path.join(outputDirectory, name));
if (bundlePaths.length === 0) throw new Error(`outputDirectory ${outputDirectory} holds no bundle`);

for (const bundlePath of bundlePaths) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.ts')) throw new Error(`${bundlePath} lacks the entry /index.ts`);
  const devSources = sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source));
  if (devSources.length > 0) throw new Error(`${bundlePath} holds ${devSources.join(', ')}`);

  const megabytes = statSync(bundlePath).size / 1e6;
  console.log(
    `${path.basename(path.dirname(bundlePath))}: ${megabytes.toFixed(2)} MB of Hermes bytecode`,
  );
  if (megabytes >= MAX_MEGABYTES) throw new Error(`${bundlePath} exceeds ${MAX_MEGABYTES} MB`);
}
