import type { FoodScan } from '../../../validators/food.validator.js';
import type { Catalogue } from '../catalogue/catalogue.js';
import type { UsdaTable } from '../catalogue/usdaTable.js';
import { resolveClause, type ResolverSources } from './clauseResolver.js';
import { splitIntoClauses } from './clauses.js';
import { loadDictionary } from './dictionary.js';
import { composeDishes } from './dishComposer.js';
import { buildFoodItems } from './foodItems.js';
import { applyIngredientLists } from './ingredientLists.js';
import { classifyTokens, getOffset, type Lexeme } from './lexer.js';
import { SpellingCorrector } from './spellingCorrector.js';
import { singulariseWord, splitIntoWords, tokeniseText } from './tokeniser.js';
import { UsdaSearch } from './usdaSearch.js';
import { loadVocabulary } from './vocabulary.js';

function buildSpellingCorrector(sources: ResolverSources): SpellingCorrector {
  const { catalogue, vocabulary, dictionary, usdaSearch } = sources;
  const foodWords = catalogue.entries.flatMap(({ name, aliases }) =>
    [name, ...aliases].flatMap(splitIntoWords),
  );
  const isFoodName = (word: string): boolean => catalogue.findFood([word]) !== undefined;
  const isRealWord = (text: string): boolean => {
    const word = singulariseWord(text);
    return (
      dictionary.allWords.has(text) ||
      vocabulary.meanings.has(text) ||
      isFoodName(word) ||
      usdaSearch.hasWord(word)
    );
  };
  const scoreTarget = (word: string): number =>
    2 * Number(dictionary.allWords.has(word)) + Number(isFoodName(word));
  const otherWords = [...vocabulary.meanings]
    .filter(([word, { kind }]) => kind !== 'number' && word.length > 4)
    .map(([word]) => word);
  return new SpellingCorrector({
    targetWords: [...foodWords, ...otherWords],
    isRealWord,
    scoreTarget,
  });
}

function getTypedText(typedText: string, lexemes: Lexeme[]): string {
  return typedText.slice(getOffset(lexemes), lexemes.at(-1)?.tokens.at(-1)?.end);
}

/** Returns the function that turns a typed meal into items. */
export async function loadTextScanner(
  catalogue: Catalogue,
  usdaTable: UsdaTable,
): Promise<(typedText: string) => FoodScan> {
  const sources = {
    catalogue,
    vocabulary: await loadVocabulary(),
    dictionary: await loadDictionary(),
    usdaSearch: await UsdaSearch.build(usdaTable),
  };
  const spellingCorrector = buildSpellingCorrector(sources);

  return (typedText) => {
    const tokens = tokeniseText(typedText).map((token) => spellingCorrector.correctToken(token));
    const clauses = splitIntoClauses(classifyTokens(tokens, sources));
    const resolvedClauses = clauses.map((clause) => resolveClause(clause, sources));
    const typedMentions = resolvedClauses.flatMap((clause) => clause.mentions);
    const mentions = applyIngredientLists(typedText, typedMentions, sources);
    return {
      items: buildFoodItems(composeDishes(mentions, sources)),
      unrecognised: resolvedClauses
        .flatMap((clause) => clause.unrecognisedRuns)
        .map((lexemes) => getTypedText(typedText, lexemes)),
    };
  };
}
