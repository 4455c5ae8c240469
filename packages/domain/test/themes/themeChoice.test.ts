import { describe, expect, it } from 'vitest';
import { getEffectiveThemeId, listOfferedThemes } from '../../src';

describe('listOfferedThemes', () => {
  it('offers Katana to a free account, and no theme that is out of season', () => {
    expect(listOfferedThemes({ isPremium: false, activeThemes: [] })).toEqual([
      'system',
      'light',
      'dark',
      'katana',
    ]);
  });

  it('adds the seasonal themes that are active', () => {
    expect(listOfferedThemes({ isPremium: false, activeThemes: ['winter'] })).toEqual([
      'system',
      'light',
      'dark',
      'katana',
      'winter',
    ]);
  });
});

describe('getEffectiveThemeId', () => {
  it.each([
    ['dark', false, [], 'dark'],
    ['katana', true, [], 'katana'],
    ['katana', false, [], 'system'],
    ['winter', false, ['winter'], 'winter'],
    ['halloween', true, ['winter'], 'system'],
  ] as const)(
    'for %s with premium %s and active themes %j is %s',
    (themeId, isPremium, activeThemes, expectedThemeId) => {
      expect(getEffectiveThemeId(themeId, { isPremium, activeThemes })).toBe(expectedThemeId);
    },
  );
});
