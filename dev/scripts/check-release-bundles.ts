// Fails when the source map of a bundle in dist/ lists a development-only module.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listDevelopmentSources } from './source-map';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist');

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  const developmentSources = listDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or benchmarks/`);
}
