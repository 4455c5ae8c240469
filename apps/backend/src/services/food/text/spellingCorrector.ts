import MiniSearch from 'minisearch';
import { singulariseWord, type Token } from './tokeniser.js';

const MIN_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_LENGTH = 20;

function listTranspositions(text: string): string[] {
  return [...text.slice(1)].map(
    (letter, index) => text.slice(0, index) + letter + text.charAt(index) + text.slice(index + 2),
  );
}

/** Corrects typos towards food words. A real word is never changed: "paper" is not "pepper". */
export class SpellingCorrector {
  private readonly targetWords: ReadonlySet<string>;
  private readonly index = new MiniSearch<{ id: string }>({ fields: ['id'] });

  constructor(
    targetWords: string[],
    private readonly isRealWord: (text: string) => boolean,
  ) {
    this.targetWords = new Set(targetWords);
    this.index.addAll([...this.targetWords].map((word) => ({ id: word })));
  }

  correctToken(token: Token): Token {
    const { text, word } = token;
    const isCorrectable =
      /^[a-z]+$/.test(text) && text.length >= MIN_LENGTH && text.length <= MAX_LENGTH;
    if (!isCorrectable || this.targetWords.has(word) || this.isRealWord(text)) return token;
    const correctedWord = this.findCorrection(text, word);
    if (!correctedWord) return token;
    const isPlural = text !== word && !correctedWord.endsWith('s');
    return { ...token, word: correctedWord, text: isPlural ? `${correctedWord}s` : correctedWord };
  }

  private findCorrection(text: string, word: string): string | undefined {
    const transposedWord = listTranspositions(text)
      .map(singulariseWord)
      .find((candidate) => this.targetWords.has(candidate));
    return (
      transposedWord ??
      this.findSimilarWord(text, 1) ??
      this.findSimilarWord(word, 1) ??
      (text.length >= MIN_LENGTH_FOR_TWO_EDITS ? this.findSimilarWord(word, 2) : undefined)
    );
  }

  /** People rarely mistype a first letter. In a short word, only a missing letter is safe to assume. */
  private findSimilarWord(text: string, editCount: number): string | undefined {
    const minLength = text.length > MIN_LENGTH ? MIN_LENGTH : text.length + 1;
    const collapsedText = text.replace(/(.)\1/g, '$1');
    return this.index
      .search(text, { fuzzy: editCount })
      .map(({ id }) => id as string)
      .find(
        (candidate) =>
          candidate[0] === text[0] &&
          (candidate.length >= minLength || candidate.replace(/(.)\1/g, '$1') === collapsedText),
      );
  }
}
