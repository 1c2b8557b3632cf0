import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {theme: {borderRadius: ['card']}},
});

/** Joins conditional classes. Where two conflict, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classes));
}
