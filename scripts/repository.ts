import {readFileSync} from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

export function resolvePath(...segments: string[]): string {
  return path.resolve(REPOSITORY_ROOT, ...segments);
}

export function readText(...segments: string[]): string {
  return readFileSync(resolvePath(...segments), 'utf8');
}
