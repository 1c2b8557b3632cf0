export function joinSentences(...sentences: (string | null | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
