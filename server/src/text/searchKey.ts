import {disassemble} from 'es-hangul';

const PLAIN_TEXT = /^[가-힣A-Za-z\d ]*$/;
const jamoByCharacter = new Map<string, string>();

/**
 * Splits `text` into lower-case words of letters, digits, `%` and `_`.
 * Other punctuation separates words, so "7-Eleven" and "7 eleven" are equal.
 */
export function toSearchWords(text: string): string[] {
  return (
    text
      // The vowel strokes that a 12-key keyboard shows during composition.
      .replace(/[ㆍᆞᆢ'’`]/g, '')
      // NFKC would turn the standalone jamo of a keyboard into conjoining ones.
      .replace(/[^ㄱ-ㅣ]+/g, run => run.normalize('NFKC'))
      .replace(/[ㄱ-ㅣ]/g, toJamo)
      .replace(/[À-ž]/g, letter => letter.normalize('NFD')[0])
      .toLowerCase()
      // Keeps house number 1-23 apart from 12-3.
      .replace(/(?<=\d)-(?=\d)/g, '_')
      .match(/(?:(?=[\0-\uffff])[\p{L}\p{N}%_])+/gu) ?? []
  );
}

/** Returns the form in which names are compared: the words of `text`, joined. */
export function toSearchKey(text: string): string {
  // Most of the million names of an import need no normalization.
  return PLAIN_TEXT.test(text)
    ? text.replaceAll(' ', '').toLowerCase()
    : toSearchWords(text).join('');
}

/** Spells Hangul as keystrokes: "광" is "ㄱㅗㅏㅇ". Other characters stay. */
export function toJamo(text: string): string {
  let jamo = '';
  for (const character of text) {
    jamo +=
      isSyllable(character) || isJamo(character)
        ? getCharacterJamo(character)
        : character;
  }
  return jamo;
}

/** Replaces each syllable with its initial consonant: "강남역" is "ㄱㄴㅇ". */
export function toInitials(text: string): string {
  let initials = '';
  for (const character of text) {
    initials += isSyllable(character)
      ? getCharacterJamo(character)[0]
      : character;
  }
  return initials;
}

export function isSyllable(character: string): boolean {
  return character >= '가' && character <= '힣';
}

function isJamo(character: string): boolean {
  return character >= 'ㄱ' && character <= 'ㅣ';
}

function getCharacterJamo(character: string): string {
  let jamo = jamoByCharacter.get(character);
  if (jamo === undefined) {
    jamo = disassemble(character);
    jamoByCharacter.set(character, jamo);
  }
  return jamo;
}
