import {josa, numberToHangul} from 'es-hangul';

/** Speech engines read "10번" as a count (열 번). Exit, bus and street numbers need the Sino-Korean reading (십 번). */
export function spellKoreanNumberLabels(text: string): string {
  return text.replace(
    /(?<!\d)([1-9]\d{0,3})번(?!째)/g,
    (_, digits: string) => `${numberToHangul(Number(digits))} 번`,
  );
}

/** Appends the particle that fits `word`, or a comma if `word` does not end in Hangul and its last sound is unknown. */
export function appendParticle(
  word: string,
  particles: '은/는' | '을/를',
): string {
  return /[가-힣]$/.test(word) ? josa(word, particles) : `${word},`;
}
