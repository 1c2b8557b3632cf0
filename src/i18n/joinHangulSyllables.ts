const WORD_JOINER = '\u2060';
/** A character that is followed, within one word, by a Hangul syllable; or a syllable followed by a letter or digit. */
const BREAK_OPPORTUNITY = /[0-9A-Za-z가-힣](?=[가-힣])|[가-힣](?=[0-9A-Za-z])/g;

/** Inserts U+2060 inside Korean words, so that a line breaks only between words. */
export function joinHangulSyllables(text: string): string {
  return text.replace(BREAK_OPPORTUNITY, `$&${WORD_JOINER}`);
}
