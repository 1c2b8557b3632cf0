/** Durations at rate 1: about 6 Korean syllables a second and 170 English words a minute. */
const CHARACTER_DURATIONS = [
  {pattern: /[가-힣]/g, durationMs: 165},
  {pattern: /[a-z]/gi, durationMs: 70},
  {pattern: /\d/g, durationMs: 220},
  {pattern: /[.,]/g, durationMs: 200},
];

export function estimateUtteranceMs(text: string, rate: number): number {
  const normalDurationMs = CHARACTER_DURATIONS.reduce(
    (sumMs, {pattern, durationMs}) =>
      sumMs + (text.match(pattern)?.length ?? 0) * durationMs,
    0,
  );
  return normalDurationMs / rate;
}
