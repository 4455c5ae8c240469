import { describe, expect, it } from 'vitest';
import { assertProductionSources } from '../../../../../scripts/bundleSources';

const PRODUCTION_SOURCES = ['/apps/mobile/index.ts', '/packages/domain/src/index.ts'];

describe('assertProductionSources', () => {
  it.each([
    '/apps/mobile/dev/fakeBilling.ts',
    '/apps/mobile/test/renderApp.tsx',
    '/apps/mobile/e2e/signIn.ts',
    '/packages/domain/test/builders/habits.ts',
  ])('refuses a bundle that holds %s', (source) => {
    expect(() => assertProductionSources('ios', [...PRODUCTION_SOURCES, source])).toThrow(source);
  });

  it("accepts a library's own dev directory", () => {
    const sources = [...PRODUCTION_SOURCES, '/apps/mobile/node_modules/library/dev/index.js'];

    expect(() => assertProductionSources('ios', sources)).not.toThrow();
  });

  it('refuses a source map that does not list the production entry', () => {
    expect(() => assertProductionSources('ios', ['index.ts'])).toThrow('does not list');
  });
});
