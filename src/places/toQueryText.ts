import {API_LIMITS} from '@gilnoon/domain';

/** Fits pasted text to what the server accepts, without splitting a surrogate pair. */
export function toQueryText(fieldText: string): string {
  return fieldText
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, API_LIMITS.maxQueryLength)
    .replace(/[\uD800-\uDBFF]$/, '');
}
