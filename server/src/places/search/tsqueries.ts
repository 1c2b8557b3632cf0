import {
  getEdgeLexeme,
  getExactLexeme,
  getGrams,
  getSkipLexeme,
} from './lexemes';
import type {ParsedQuery} from './parseQuery';

/** Further grams cost an index scan each and exclude almost nothing. */
const MAX_GRAM_COUNT = 5;
const TYPO_SEGMENT_COUNT = 3;

export function matchAll(operands: string[]): string {
  return `(${operands.join(' & ')})`;
}

export function matchAny(operands: string[]): string {
  return `(${operands.join(' | ')})`;
}

export function buildExactTsquery({key, addressKey}: ParsedQuery): string {
  return matchAny((addressKey ? [key, addressKey] : [key]).map(getExactLexeme));
}

/** Selects a superset of the places that contain every word of `query`. */
export function buildPartialTsquery({words, key}: ParsedQuery): string {
  const wordGrams = words.flatMap(getGrams);
  const grams = wordGrams.length > 0 ? wordGrams : getGrams(key);
  return grams.length > 0
    ? matchSample(grams.map(gram => gram.lexeme))
    : getEdgeLexeme(key);
}

/** Selects a superset of the names that start and end like `key`. */
export function buildContractionTsquery(key: string): string {
  const grams = getGrams(key);
  return matchAll([grams[0].lexeme, grams[grams.length - 1].lexeme]);
}

/** Selects the names that equal `key` outside one of its segments, where the wrong letter is. */
export function buildTypoTsquery(key: string): string {
  const grams = getGrams(key);
  const branches = Array.from(
    {length: TYPO_SEGMENT_COUNT},
    (_, segmentIndex) => {
      const start = Math.floor(
        (key.length * segmentIndex) / TYPO_SEGMENT_COUNT,
      );
      const end = Math.floor(
        (key.length * (segmentIndex + 1)) / TYPO_SEGMENT_COUNT,
      );
      const lexemes = grams
        .filter(gram => gram.end <= start || gram.start >= end)
        .map(gram => gram.lexeme);
      if (start === 0) {
        return lexemes;
      }
      const skipLexeme = lexemes.length === 0 ? getSkipLexeme(key) : null;
      return [skipLexeme ?? getEdgeLexeme(key.slice(0, start)), ...lexemes];
    },
  );
  return matchAny(
    branches.filter(lexemes => lexemes.length > 0).map(matchSample),
  );
}

function matchSample(lexemes: string[]): string {
  const stride = Math.ceil(lexemes.length / MAX_GRAM_COUNT);
  return matchAll(lexemes.filter((_, index) => index % stride === 0));
}
