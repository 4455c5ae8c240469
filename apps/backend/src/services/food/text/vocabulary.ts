import { readRows, splitList } from '../dataFiles.js';

/** The words around foods. data/food/words.txt explains each kind. */
export type WordKind =
  'number' | 'article' | 'times' | 'unit' | 'size' | 'connector' | 'descriptor' | 'filler';

export interface WordMeaning {
  kind: WordKind;
  value: string;
}

export interface Vocabulary {
  meanings: ReadonlyMap<string, WordMeaning>;
  /** The categories of food that only flavour a noun: "lemon cake" is a cake and no lemon. */
  flavourCategoriesByNoun: ReadonlyMap<string, string[]>;
  /** The categories or foods that a noun mainly consists of: a smoothie of fruit or vegetables. */
  baseTermsByNoun: ReadonlyMap<string, string[]>;
}

export async function loadVocabulary(): Promise<Vocabulary> {
  const meanings = new Map<string, WordMeaning>();
  const flavourCategoriesByNoun = new Map<string, string[]>();
  const baseTermsByNoun = new Map<string, string[]>();
  for (const [kind, value = '', wordCell = ''] of await readRows('words.txt')) {
    for (const word of splitList(wordCell)) {
      if (kind === 'flavoured') {
        const categories = flavourCategoriesByNoun.get(word) ?? [];
        flavourCategoriesByNoun.set(word, [...categories, ...value.split(' ')]);
      } else if (kind === 'base') {
        baseTermsByNoun.set(word, value.split(' '));
      } else {
        meanings.set(word, { kind: kind as WordKind, value });
      }
    }
  }
  return { meanings, flavourCategoriesByNoun, baseTermsByNoun };
}
