import {parseRoadAddress} from '../../text/roadAddress';
import {toSearchKey, toSearchWords} from '../../text/searchKey';

export interface ParsedQuery {
  words: string[];
  /** The words, joined. */
  key: string;
  /** The search key of the street and number in the query, without the city and district. */
  addressKey: string | null;
}

/** "Nearby" and its synonyms: every search is already biased to the position. */
const FILLER_WORDS = new Set([
  '근처',
  '주변',
  '가까운',
  '인근',
  'near',
  'nearby',
  'nearest',
]);

/** A station is one place for all its lines. */
const SUBWAY_LINE = /^\d호선$/;

/** Returns null when `text` has nothing to search for. */
export function parseQuery(text: string): ParsedQuery | null {
  const allWords = toSearchWords(text);
  const contentWords = allWords.filter(
    word => !FILLER_WORDS.has(word) && !SUBWAY_LINE.test(word),
  );
  const words = contentWords.length > 0 ? contentWords : allWords;
  if (words.length === 0) {
    return null;
  }
  const address = parseRoadAddress(text.normalize('NFC').replace(/\s+/g, ' '));
  return {
    words,
    key: words.join(''),
    addressKey: address && toSearchKey(address.street + address.number),
  };
}
