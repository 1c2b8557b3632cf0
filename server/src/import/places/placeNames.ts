import type {LocalizedText} from '@gilnoon/domain';

import {matchBrand} from '../../text/brands';
import {toSearchKey} from '../../text/searchKey';
import {hasHangul, toEnglishName} from '../../text/toEnglishName';
import type {OsmTags} from '../osm/OsmElement';
import type {ImportedPlace} from './ImportedPlace';
import {COMMUNITY_CENTER_TITLES} from './keywords';

export type PlaceNames = Pick<
  ImportedPlace,
  'name' | 'baseNameKey' | 'branchKey' | 'aliases'
>;

const ALIAS_KEYS = [
  'name',
  'alt_name',
  'alt_name:ko',
  'alt_name:en',
  'short_name',
  'loc_name',
  'official_name',
];
const BRAND_KEYS = ['brand', 'brand:ko', 'brand:en'];
/** "마데라(Madera)": a Korean name followed by its Latin form. */
const BILINGUAL_NAME = /^(.*[가-힣].*?) ?\(([A-Za-z][^가-힣()]{3,})\)$/;
const BRANCH_NAME = /^(.+) (\S+점)$/;
/** Nouns that end in 점 without naming a branch. */
const SHOP_NOUN =
  /(전문|백화|편의|음식|대리|정육|안경|제과|문구|철물|할인|면세|주|서|반|매|상)점$/;
const COMMUNITY_CENTER_NAME = /^(.+[동읍면]) ?(?:주민|행정복지) ?센터$/;
/** The city or the parent office, which only some records of an institution include: 서울교동초등학교, 강남경찰서역삼지구대. */
const INSTITUTION_PREFIX =
  /^(.+경찰서|서울)(?=.{2,}(지구대|파출소|치안센터|우체국|우편취급국|초등학교)$)/;
const DISTRICT_OFFICE_NAME = /^서울 ?(.{2,}(?:경찰서|소방서|세무서|우체국))$/;
const UNIVERSITY_HOSPITAL_NAME = /^(\S+)대학교(.*병원)$/;

export function cleanText(text: string | undefined): string {
  return (text ?? '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function localizeName(name: string): LocalizedText {
  return {ko: name, en: toEnglishName(name)};
}

/** Returns the display name in `tags`, without a branch. */
export function readName(tags: OsmTags): LocalizedText | null {
  const nameTag = hasHangul(tags.name ?? '')
    ? tags.name
    : (tags['name:ko'] ?? tags.name);
  const text = cleanText(nameTag?.split(';')[0]);
  if (!toSearchKey(text)) {
    return null;
  }
  const [, korean = text, latin] = BILINGUAL_NAME.exec(text) ?? [];
  return {
    ko: korean,
    en: toEnglishName(cleanText(tags['name:en']) || latin || korean),
  };
}

/** Returns the names of a shop, building or site, or null if it has none. */
export function readPlaceNames(tags: OsmTags): PlaceNames | null {
  const taggedName =
    readName(tags) ??
    readName({
      name: tags['brand:ko'] ?? tags.brand,
      'name:en': tags['brand:en'],
    });
  if (!taggedName) {
    return null;
  }
  const korean = appendBranch(taggedName.ko, cleanText(tags.branch));
  const aliases = [
    ...readValues(tags, ALIAS_KEYS),
    taggedName.ko,
    taggedName.en,
    ...getEverydayNames(korean),
    ...(korean.endsWith('캠퍼스')
      ? [taggedName.en.replace(/(?<=University).+/, '')]
      : []),
  ];

  const chain = matchBrand(korean);
  if (chain) {
    const branch = chain.branchWords.join(' ');
    return {
      name: {ko: korean, en: appendEnglishBranch(chain.brand[1], branch)},
      baseNameKey: toSearchKey(chain.brand[0]),
      branchKey: toBranchKey(branch),
      aliases: [
        ...aliases,
        ...chain.brand,
        ...chain.brand.filter(hasHangul).map(spelling => spelling + branch),
      ],
    };
  }
  const [, baseName = korean, branch = ''] =
    (!SHOP_NOUN.test(korean) && BRANCH_NAME.exec(korean)) || [];
  const englishBase =
    'name:en' in tags ? taggedName.en : toEnglishName(baseName);
  const isBranchInEnglish = 'name:en' in tags && korean === taggedName.ko;
  return {
    name: {
      ko: korean,
      en:
        branch && !isBranchInEnglish
          ? appendEnglishBranch(englishBase, branch)
          : taggedName.en,
    },
    baseNameKey: toSearchKey(baseName).replace(INSTITUTION_PREFIX, ''),
    branchKey: toBranchKey(branch),
    aliases: [...aliases, baseName, ...readValues(tags, BRAND_KEYS)],
  };
}

function readValues(tags: OsmTags, keys: string[]): string[] {
  return keys.flatMap(key => tags[key]?.split(';') ?? []);
}

function appendBranch(name: string, branch: string): string {
  return toSearchKey(name).includes(toBranchKey(branch))
    ? name
    : `${name} ${branch}`;
}

function appendEnglishBranch(name: string, branch: string): string {
  return `${name} ${toEnglishName(removeBranchSuffix(branch))}`.trim();
}

function toBranchKey(branch: string): string {
  return toSearchKey(removeBranchSuffix(branch));
}

function removeBranchSuffix(branch: string): string {
  return branch.replace(/(지점|호점|(?<!본)점)$/, '');
}

/** Returns what people say for a long official name: 역삼초 for 서울역삼초등학교, 건대병원 for 건국대학교병원. */
function getEverydayNames(name: string): string[] {
  const neighborhood = COMMUNITY_CENTER_NAME.exec(name)?.[1];
  if (neighborhood) {
    return COMMUNITY_CENTER_TITLES.map(title => neighborhood + title);
  }
  const [, university, hospital] = UNIVERSITY_HOSPITAL_NAME.exec(name) ?? [];
  if (university) {
    return [`${university}대${hospital}`, `${university[0]}대${hospital}`];
  }
  const districtOfficeName = DISTRICT_OFFICE_NAME.exec(name)?.[1];
  if (districtOfficeName) {
    return [districtOfficeName];
  }
  const schoolName =
    /^(?:국립|서울(?=.{2,}초등))?(.+학교)(?: \S*캠퍼스)?$/.exec(name)?.[1];
  if (!schoolName) {
    return [];
  }
  return [
    schoolName,
    schoolName.replace(/여자(?=[중고대])/, '여').replace(/등?학교$/, ''),
  ];
}
