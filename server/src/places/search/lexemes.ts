/**
 * The vocabulary of the search index, shared by the importer and the queries.
 * Search keys hold no punctuation, so the markers below cannot collide with text.
 */
import {API_LIMITS, type Coordinates} from '@gilnoon/domain';

import {isSyllable, toInitials, toJamo} from '../../text/searchKey';
import {hasHangul} from '../../text/toEnglishName';
import {getScopeLexemes} from './scopes';

/** The jamo of one syllable, which can still lose its final consonant to the next. */
const MAX_SYLLABLE_EDGE_LENGTH = 4;
const MAX_LETTER_EDGE_LENGTH = 2;

export interface SearchDocument extends Coordinates {
  prominence: number;
  /** Search keys of the Korean name, the English name, then the aliases. */
  names: string[];
  /** Search keys of the words for its kind, such as 약국. */
  keywords: string[];
  /** Search keys of its street and number, in Korean and in English. Only the Korean one matches in part. */
  addresses: string[];
}

export interface Gram {
  lexeme: string;
  /** The range of characters that the gram covers, end exclusive. */
  start: number;
  end: number;
}

/**
 * Returns a gram for each position of `key`: a syllable with the next initial, or three
 * other characters. No gram contains the vowel of the last syllable, so the grams of a
 * query in mid-composition (강나, 강남ㅇ) are a subset of those of the name (강남역).
 */
export function getGrams(key: string): Gram[] {
  const initials = toInitials(key);
  const grams: Gram[] = [];
  for (let start = 0; start < key.length; start++) {
    const end = start + (isSyllable(key[start]) ? 2 : 3);
    if (end <= key.length) {
      grams.push({
        lexeme: key[start] + initials.slice(start + 1, end),
        start,
        end,
      });
    }
  }
  return grams;
}

/** Matches the keys that start like `key`. Serves queries too short for a gram. */
export function getEdgeLexeme(key: string): string {
  return `^${getEdge(key)}`;
}

/** Matches the three-syllable keys that differ from `key` in the second, which both grams cover. */
export function getSkipLexeme(key: string): string | null {
  return /^[가-힣]{3}$/.test(key) ? `${key[0]}.${key[2]}` : null;
}

/** The key is truncated because PostgreSQL limits a lexeme to 2 kB. */
export function getExactLexeme(key: string): string {
  return `=${key.slice(0, API_LIMITS.maxQueryLength)}`;
}

/** Returns the keys of `document` that a query can match in part. */
export function getPartialKeys({
  names,
  keywords,
  addresses,
}: SearchDocument): string[] {
  return [...names, ...keywords, ...addresses.slice(0, 1)];
}

/** Returns the tsvector literal that indexes `document`. */
export function formatDocumentLexemes(document: SearchDocument): string {
  const lexemes = new Set(getScopeLexemes(document, document.prominence));
  for (const key of getPartialKeys(document)) {
    addPartialLexemes(lexemes, key);
  }
  for (const key of [
    ...document.names,
    ...document.keywords,
    ...document.addresses,
  ]) {
    lexemes.add(getExactLexeme(key));
  }
  for (const name of document.names.filter(hasHangul)) {
    addPartialLexemes(lexemes, toInitials(name));
    const skipLexeme = getSkipLexeme(name);
    if (skipLexeme) {
      lexemes.add(skipLexeme);
    }
  }
  return [...lexemes].join(' ');
}

function addPartialLexemes(lexemes: Set<string>, key: string): void {
  const edge = getEdge(key);
  for (let length = 1; length <= edge.length; length++) {
    lexemes.add(`^${edge.slice(0, length)}`);
  }
  for (const gram of getGrams(key)) {
    lexemes.add(gram.lexeme);
  }
}

function getEdge(key: string): string {
  const maxLength = isSyllable(key[0])
    ? MAX_SYLLABLE_EDGE_LENGTH
    : MAX_LETTER_EDGE_LENGTH;
  return toJamo(key.slice(0, maxLength)).slice(0, maxLength);
}
