import {ENGLISH_GLOSSARY} from './englishGlossary';
import {romanize} from './romanize';

/** The lazy stem leaves the longest term. */
const GLOSSARY_WORD = new RegExp(
  `^(.*?)(${Object.keys(ENGLISH_GLOSSARY).join('|')})$`,
);
/** Words that end in 역 without being a station. */
const NON_STATION_WORD = /(구역|지역|무역|용역|번역|방역|광역)$/;
const ROAD_NAME =
  /^([가-힣]+?)(\d*)(대로|로|길)(?: ?(\d+)([가-힣]*?)(길|가))?$/;
const NUMBERED_UNIT = /^([가-힣]*)(\d+)(동|가)$/;

export function hasHangul(text: string): boolean {
  return /[가-힣]/.test(text);
}

/** Romanizes a place name and translates its generic terms: "역삼1동 주민센터" is "Yeoksam 1-dong Community Service Center". */
export function toEnglishName(name: string): string {
  return name
    .replace(/(\d[\d-]*) ?번 ?출(입)?구/g, ' Exit $1')
    .replace(/(?:\b\d+)?[가-힣][가-힣\d]*/g, word => ` ${translateWord(word)} `)
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[).,])/g, '')
    .trim();
}

/** Romanizes a road name as its signs do: "테헤란로7길" is "Teheran-ro 7-gil". */
export function toEnglishStreetName(name: string): string {
  const parts = ROAD_NAME.exec(name);
  if (!parts) {
    return toEnglishName(name);
  }
  const [, stem, stemNumber, roadType, branchNumber, branchLetter, branchType] =
    parts;
  const road = `${capitalize(romanize(stem))}${stemNumber && ` ${stemNumber}`}-${romanize(roadType)}`;
  return branchNumber
    ? `${road} ${branchNumber}${romanize(branchLetter)}-${romanize(branchType)}`
    : road;
}

function translateWord(word: string): string {
  const glossaryParts = GLOSSARY_WORD.exec(word);
  if (glossaryParts && !NON_STATION_WORD.test(word)) {
    const [, stem, term] = glossaryParts;
    return `${translateWord(stem)} ${ENGLISH_GLOSSARY[term]}`;
  }
  const unitParts = NUMBERED_UNIT.exec(word);
  if (unitParts) {
    const [, stem, number, unit] = unitParts;
    return `${translateWord(stem)} ${number}-${romanize(unit)}`;
  }
  return word.replace(/[가-힣]+/g, run => ` ${capitalize(romanize(run))} `);
}

function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
