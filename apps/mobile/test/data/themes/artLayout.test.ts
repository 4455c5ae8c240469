import { describe, expect, it } from 'vitest';
import { getArtScale } from '../../../src/components/themes/art/artLayout';

describe('getArtScale', () => {
  it('draws the art at full size on a wide phone', () => {
    expect(getArtScale(430, 1)).toBe(1);
  });

  it('shrinks the art to fit below the date on a narrow phone', () => {
    expect(getArtScale(320, 1)).toBe(0.68);
  });

  it('shrinks the art to fit below the date when text is large', () => {
    expect(getArtScale(430, 2)).toBe(0.68);
  });

  it('hides the art when a large title leaves no room', () => {
    expect(getArtScale(320, 2)).toBe(0);
  });
});
