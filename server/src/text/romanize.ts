// es-hangul's romanize costs 0.1 ms per name, which would add half a minute to an import of Seoul.

const FIRST_SYLLABLE_CODE = 0xac00;
const INITIALS = 'g,kk,n,d,tt,r,m,b,pp,s,ss,,j,jj,ch,k,t,p,h'.split(',');
const VOWELS =
  'a,ae,ya,yae,eo,e,yeo,ye,o,wa,wae,oe,yo,u,wo,we,wi,yu,eu,ui,i'.split(',');
/** Each final consonant before a consonant or at the end of a word. */
const FINALS = ',k,k,k,n,n,n,t,l,k,m,l,l,l,p,l,m,p,p,t,t,ng,t,t,k,t,p,t'.split(
  ',',
);
/** Each final consonant before a vowel. */
const LINKED_FINALS =
  ',g,kk,ks,n,nj,n,d,r,lg,lm,lb,ls,lt,lp,r,m,b,ps,s,ss,ng,j,ch,k,t,p,'.split(
    ',',
  );
/** Assimilation of a final consonant and the next initial, keyed "final+initial". */
const ASSIMILATIONS: Record<string, string> = {
  'k+n': 'ngn',
  'k+m': 'ngm',
  'k+r': 'ngn',
  't+n': 'nn',
  't+m': 'nm',
  't+r': 'nn',
  'p+n': 'mn',
  'p+m': 'mm',
  'p+r': 'mn',
  'n+r': 'll',
  'l+n': 'll',
  'l+r': 'll',
  'm+r': 'mn',
  'ng+r': 'ngn',
};

/** Applies the Revised Romanization of Korean to each run of syllables, in lower case. Other characters stay. */
export function romanize(text: string): string {
  return text.replace(/[가-힣]+/g, romanizeSyllables);
}

function romanizeSyllables(syllables: string): string {
  let romanized = '';
  let finalIndex = 0;
  for (const syllable of syllables) {
    const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
    const initial =
      INITIALS[Math.floor(offset / FINALS.length / VOWELS.length)];
    const vowel = VOWELS[Math.floor(offset / FINALS.length) % VOWELS.length];
    romanized += joinConsonants(finalIndex, initial) + vowel;
    finalIndex = offset % FINALS.length;
  }
  return romanized + FINALS[finalIndex];
}

function joinConsonants(finalIndex: number, initial: string): string {
  if (initial === '') {
    return LINKED_FINALS[finalIndex];
  }
  const final = FINALS[finalIndex];
  return ASSIMILATIONS[`${final}+${initial}`] ?? final + initial;
}
