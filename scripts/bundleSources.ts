const PRODUCTION_ENTRY = '/apps/mobile/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(apps|packages)\/[^/]+\/(dev|test|e2e|benchmarks)\//;

/** Throws unless `sources`, the module paths in a bundle's source map, are all production code. */
export function assertProductionSources(platform: string, sources: string[]): void {
  // Without this check, a change in the format of the paths would let every bundle pass.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}.`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development or test code: ${forbiddenSources.join(', ')}`,
    );
  }
}
