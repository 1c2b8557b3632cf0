import type {LocalizedText} from '@gilnoon/domain';

import {romanize} from '../../text/romanize';
import {toSearchKey} from '../../text/searchKey';
import {toEnglishName} from '../../text/toEnglishName';
import type {OsmTags} from '../osm/OsmElement';

/** The short names that no rule derives. */
const NICKNAMES: Record<string, string[]> = {
  가산디지털단지: ['가디'],
  고속터미널: ['고터'],
  구로디지털단지: ['구디'],
  남부터미널: ['남터'],
  동대문역사문화공원: ['동역사', '동대문운동장', 'DDP'],
  디지털미디어시티: ['DMC'],
  서울대입구: ['설입'],
  을지로입구: ['을입'],
  이대: ['이화여대'],
  고려대: ['고대'],
  건대입구: ['건국대'],
  홍대입구: ['홍익대'],
  숙대입구: ['숙명여대'],
  외대앞: ['한국외대'],
};

/** Reduces "강남역", "강남 (신분당)" and "강남역 2번출구" to "강남". */
export function toStationStem(text: string): string {
  return text
    .replace(/ ?\(.*?\)/g, '')
    .replace(/ ?[\d-]+ ?번? ?출입?구.*| (근처 )?엘리베이터.*/, '')
    .trim()
    .replace(/(?<=..) ?역+$/, '');
}

/** Returns the stem of the name, then those of the second names: 총신대입구 and 이수 for "총신대입구(이수)". */
export function readStationStems(tags: OsmTags): string[] {
  const names = [
    tags['name:ko'] ?? tags.name,
    tags.name,
    ...(tags.alt_name?.split(';') ?? []),
  ];
  return names
    .filter(name => name !== undefined)
    .flatMap(name => [name, ...(/\((.+?)\)/.exec(name)?.slice(1) ?? [])])
    .map(toStationStem)
    .filter(stem => toSearchKey(stem) !== '');
}

export function formatStationName(
  stem: string,
  englishName: string | undefined,
): LocalizedText {
  const englishStem = toEnglishName(englishName ?? stem)
    .replace(/ ?\(.*?\)/g, '')
    .replace(/ station$/i, '');
  return {ko: `${stem}역`, en: `${englishStem} Station`};
}

/** Returns the other Korean names that end in 역: 건대역 for 건대입구. */
export function getStationAliases(stems: string[]): string[] {
  return stems
    .flatMap(stem => [
      stem,
      stem.replace(/(?<=..)(입구|앞)$/, ''),
      ...(NICKNAMES[stem] ?? []),
    ])
    .map(stem => `${stem}역`);
}

export function getRomanizedStationAliases(
  stem: string,
  {en}: LocalizedText,
): string[] {
  return [
    `${romanize(stem)} station`,
    `${romanize(stem)} yeok`,
    en.replace(/\bUniv\b\.?/, 'University'),
    en.replace('University', 'Univ'),
  ];
}
