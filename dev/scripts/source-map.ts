const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|benchmarks)\//;

/**
 * The `sources` of an exported bundle that must not ship. Each path in `sources` is relative to the
 * project root and starts with a slash.
 */
export function listDevelopmentSources(sources: string[]): string[] {
  if (!sources.includes('/index.ts')) {
    throw new Error('"sources" lacks "/index.ts": the entry point or the path format has changed.');
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
