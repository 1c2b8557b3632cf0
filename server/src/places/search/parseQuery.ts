import {isBrandKey} from '../../text/brands';
import {
  parseEnglishRoadAddress,
  parseRoadAddress,
} from '../../text/roadAddress';
import {toSearchKey, toSearchWords} from '../../text/searchKey';

export interface ParsedQuery {
  words: string[];
  /** The words, joined. */
  key: string;
  /** The search key of the street and number in the query, without the city and district. */
  addressKey: string | null;
}

/** Every search is already a question for the way, biased to the position. */
const FILLER_PHRASES = [
  '(내 )?(근처|주변|인근)',
  '(가장 |제일 )?가까운',
  '가는 ?길',
  '어디(야|예요)?',
  'where is( the)?',
  '(the )?(nearest|closest)',
  'near( me|by)?',
];
/** A station is one place for all its lines. */
const SUBWAY_LINES = [
  '\\d ?호선',
  '(신|수인)?분당선',
  '(경의중앙|경춘|신림|우이신설)선',
  '공항철도',
  'line \\d',
];
const IGNORED_PHRASE = new RegExp(
  `(?<=^| )(${[...FILLER_PHRASES, ...SUBWAY_LINES].join('|')})(?= |$)`,
  'g',
);
const KIND_OF_SHOP =
  /^편의점|(편의점|카페|커피숍|매장|(convenience)?store|cafe)$/;

/** Returns null when `text` has nothing to search for. */
export function parseQuery(text: string): ParsedQuery | null {
  const words = selectContentWords(toSearchWords(text));
  return words.length === 0
    ? null
    : {words, key: words.join(''), addressKey: parseAddressKey(text)};
}

function selectContentWords(allWords: string[]): string[] {
  const words: string[] =
    allWords.join(' ').replace(IGNORED_PHRASE, '').match(/\S+/g) ?? allWords;
  // "CU 편의점" asks for the nearest CU, not for the few that are mapped under that name.
  const key = words.join('');
  const chainKey = key.replace(KIND_OF_SHOP, '');
  return chainKey !== key && isBrandKey(chainKey) ? [chainKey] : words;
}

function parseAddressKey(text: string): string | null {
  const normalizedText = text.normalize('NFC').replace(/\s+/g, ' ');
  const korean = parseRoadAddress(normalizedText);
  if (korean) {
    return toSearchKey(korean.street + korean.number);
  }
  const english = parseEnglishRoadAddress(normalizedText);
  return english && toSearchKey(`${english.number} ${english.street}`);
}
