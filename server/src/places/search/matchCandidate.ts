import {isSyllable, toInitials, toJamo} from '../../text/searchKey';
import {getPartialKeys, type SearchDocument} from './lexemes';
import type {ParsedQuery} from './parseQuery';

export type MatchKind =
  | 'keyword'
  | 'address'
  | 'exact'
  | 'prefix'
  | 'infix'
  | 'words'
  | 'letter_typo'
  | 'syllable_typo'
  | 'prefix_typo';

export interface Match {
  kind: MatchKind;
  /** The search key that matched. */
  key: string;
}

/** Returns the strongest way in which `document` contains `query` as typed. */
export function matchLiterally(
  query: ParsedQuery,
  document: SearchDocument,
): Match | null {
  if (document.keywords.includes(query.key)) {
    return {kind: 'keyword', key: query.key};
  }
  const addressKey = query.addressKey ?? query.key;
  if (document.addresses.includes(addressKey)) {
    return {kind: 'address', key: addressKey};
  }
  if (document.names.includes(query.key)) {
    return {kind: 'exact', key: query.key};
  }

  const keys = isInitialsQuery(query.key)
    ? document.names.map(toInitials)
    : getPartialKeys(document);
  const prefixedKeys = keys.filter(key => isTypedAt(key, query.key, 0));
  if (prefixedKeys.length > 0) {
    const key = prefixedKeys.reduce((shortest, other) =>
      other.length < shortest.length ? other : shortest,
    );
    return {kind: 'prefix', key};
  }
  const containingKey = keys.find(key => containsTyped(key, query.key));
  if (containingKey) {
    return {kind: 'infix', key: containingKey};
  }
  const hasEveryWord =
    query.words.length > 1 &&
    query.words.every(word => keys.some(key => containsTyped(key, word)));
  if (hasEveryWord) {
    return {kind: 'words', key: keys[0]};
  }
  const fullName = document.names.find(name => isContraction(query.key, name));
  return fullName ? {kind: 'words', key: fullName} : null;
}

/** Returns the name or keyword of `document` that is one edit away from `query`. */
export function matchWithTypo(
  query: ParsedQuery,
  document: SearchDocument,
): Match | null {
  // Another number is another house, exit or bus stop, not a misspelling.
  const keys = [...document.names, ...document.keywords].filter(
    key => !/\d/.test(query.key) || getDigits(key) === getDigits(query.key),
  );
  const queryJamo = toJamo(query.key);
  const similarKeys = keys.filter(
    key => Math.abs(key.length - query.key.length) <= 1,
  );
  const letterKey = similarKeys.find(key =>
    isOneEditApart(toJamo(key), queryJamo),
  );
  if (letterKey) {
    return {kind: 'letter_typo', key: letterKey};
  }
  const syllableKey = similarKeys.find(
    key => key.length > 2 && isOneEditApart(key, query.key),
  );
  if (syllableKey) {
    return {kind: 'syllable_typo', key: syllableKey};
  }
  const longerKey = keys.find(key =>
    isOneEditApart(toJamo(key.slice(0, query.key.length)), queryJamo),
  );
  return longerKey ? {kind: 'prefix_typo', key: longerKey} : null;
}

/** Below these lengths, too many names are one edit away. */
export function isLongEnoughForTypo(key: string): boolean {
  return (
    !isInitialsQuery(key) && key.length >= ([...key].some(isSyllable) ? 3 : 5)
  );
}

/** Whether `key` is `name` without its middle: 롯데타워 of 롯데월드타워. */
function isContraction(key: string, name: string): boolean {
  if (!canBeContraction(key) || name.length <= key.length) {
    return false;
  }
  for (let index = 2; index <= key.length - 2; index++) {
    if (
      name.startsWith(key.slice(0, index)) &&
      name.endsWith(key.slice(index))
    ) {
      return true;
    }
  }
  return false;
}

/** A contraction keeps at least two syllables at each end. */
export function canBeContraction(key: string): boolean {
  return /^[가-힣]{4,8}$/.test(key);
}

function getDigits(key: string): string {
  return key.replace(/\D/g, '');
}

function isInitialsQuery(key: string): boolean {
  return /[ㄱ-ㅎ]/.test(key) && !/[가-힣]/.test(key);
}

/** The last character of `typed` can be in mid-composition: 스탑 is on the way to 스타벅스. */
function isTypedAt(key: string, typed: string, index: number): boolean {
  const lastIndex = index + typed.length - 1;
  return (
    key.startsWith(typed.slice(0, -1), index) &&
    toJamo(key.slice(lastIndex, lastIndex + 2)).startsWith(
      toJamo(typed.slice(-1)),
    )
  );
}

function containsTyped(key: string, typed: string): boolean {
  if (typed.length === 1) {
    return key.includes(typed);
  }
  let index = key.indexOf(typed[0]);
  while (index >= 0 && !isTypedAt(key, typed, index)) {
    index = key.indexOf(typed[0], index + 1);
  }
  return index >= 0;
}

/** An edit is a substitution, an insertion, a deletion or a swap of neighbors. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const isSwap =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isSwap && first.slice(index + 2) === second.slice(index + 2))
  );
}
