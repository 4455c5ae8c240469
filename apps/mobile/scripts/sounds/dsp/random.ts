export type Range = readonly [minimum: number, maximum: number];

export interface Random {
  getUniform(range?: Range): number;
  /** Uniform on a logarithmic scale, which is how pitch and level are perceived. */
  getLogUniform(range: Range): number;
}

/** Creates a xorshift32 generator. `seed` must be a non-zero 32-bit integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUniform([minimum, maximum]: Range = [0, 1]): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return minimum + ((state >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  return {
    getUniform,
    getLogUniform: ([minimum, maximum]) => minimum * (maximum / minimum) ** getUniform(),
  };
}
