import MiniSearch from 'minisearch';
import { singulariseWord, type Token } from './tokeniser.js';

const CORRECTABLE_PATTERN = /^[a-z]{3,20}$/;
/** Below this, a wrong or extra letter makes too many words look like a food. */
const MIN_LENGTH_FOR_ANY_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function listTranspositions(text: string): string[] {
  return [...text.slice(1)].map(
    (letter, index) => text.slice(0, index) + letter + text.charAt(index) + text.slice(index + 2),
  );
}

function collapseDoubleLetters(text: string): string {
  return text.replace(/(.)\1/g, '$1');
}

/** In a short word, only a missing letter or a doubled one is safe to assume. */
function isPlausibleEdit(text: string, candidate: string): boolean {
  return (
    collapseDoubleLetters(candidate) === collapseDoubleLetters(text) ||
    (text.length >= MIN_LENGTH_FOR_ANY_EDIT && candidate.length >= 4) ||
    (text.length === 4 && candidate.length === 5)
  );
}

export interface SpellingRules {
  /** The singular words that a typo may become. */
  targetWords: string[];
  isRealWord(text: string): boolean;
  /** Among equally close targets, the one with the highest score wins. */
  scoreTarget(word: string): number;
}

/** Corrects typos towards food words. A real word is never changed: "paper" is not "pepper". */
export class SpellingCorrector {
  private readonly targetWords: ReadonlySet<string>;
  private readonly index = new MiniSearch<{ id: string }>({ fields: ['id'] });

  constructor(private readonly rules: SpellingRules) {
    this.targetWords = new Set(rules.targetWords);
    this.index.addAll([...this.targetWords].map((word) => ({ id: word })));
  }

  correctToken(token: Token): Token {
    const { text, word } = token;
    const isKnown = this.targetWords.has(word) || this.rules.isRealWord(text);
    if (isKnown || !CORRECTABLE_PATTERN.test(text)) return token;
    // People rarely mistype a first letter.
    const candidates = this.listCandidates(token).filter((candidate) => candidate[0] === text[0]);
    const { scoreTarget } = this.rules;
    const [correctedWord] = candidates.sort(
      (first, second) => scoreTarget(second) - scoreTarget(first),
    );
    if (!correctedWord) return token;
    const isPlural = text !== word && !correctedWord.endsWith('s');
    return { ...token, word: correctedWord, text: isPlural ? `${correctedWord}s` : correctedWord };
  }

  private listCandidates({ text, word }: Token): string[] {
    const transpositions = text.length > 3 ? listTranspositions(text).map(singulariseWord) : [];
    const oneEditCandidates = [
      ...transpositions.filter((candidate) => this.targetWords.has(candidate)),
      ...this.listSimilarWords(text, 1),
      ...this.listSimilarWords(word, 1),
    ];
    const allowsTwoEdits =
      oneEditCandidates.length === 0 && text.length >= MIN_LENGTH_FOR_TWO_EDITS;
    return allowsTwoEdits ? this.listSimilarWords(word, 2) : oneEditCandidates;
  }

  private listSimilarWords(text: string, editCount: number): string[] {
    return this.index
      .search(text, { fuzzy: editCount })
      .map(({ id }) => id as string)
      .filter((candidate) => isPlausibleEdit(text, candidate));
  }
}
