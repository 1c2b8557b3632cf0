import type {Category} from '@gilnoon/domain';

import type {OsmTags} from '../osm/OsmElement';

export const CATEGORY_KEYWORDS: Record<Category, string[]> = {
  cafe: ['카페', '까페', '커피', '커피숍', 'cafe', 'coffee', 'coffee shop'],
  convenience: ['편의점', 'convenience store'],
  toilet: [
    '화장실',
    '공중화장실',
    '개방화장실',
    'toilet',
    'toilets',
    'public toilet',
    'restroom',
    'bathroom',
    'wc',
  ],
  subway: [
    '지하철',
    '지하철역',
    '전철역',
    '역',
    'subway',
    'subway station',
    'metro',
    'station',
  ],
  bus_stop: ['버스', '버스정류장', '정류장', '정류소', 'bus', 'bus stop'],
  public: ['공공시설', '관공서', 'public facility'],
  other: [],
};

const TAG_KEYWORDS: Record<string, string[]> = {
  'amenity=atm': ['현금인출기', 'atm'],
  'amenity=bank': ['은행', 'bank', 'atm'],
  'amenity=cinema': ['영화관', 'cinema'],
  'amenity=clinic': ['병원', '의원', 'clinic'],
  'amenity=dentist': ['치과', 'dentist'],
  'amenity=doctors': ['병원', '의원', 'clinic'],
  'amenity=fast_food': ['식당', '음식점', '패스트푸드', 'fast food'],
  'amenity=hospital': ['병원', 'hospital'],
  'amenity=library': ['도서관', 'library'],
  'amenity=pharmacy': ['약국', 'pharmacy'],
  'amenity=police': ['경찰서', '파출소', '지구대', 'police'],
  'amenity=post_office': ['우체국', 'post office'],
  'amenity=restaurant': ['식당', '음식점', 'restaurant'],
  'leisure=park': ['공원', 'park'],
  'shop=bakery': ['빵집', '베이커리', 'bakery'],
  'shop=books': ['서점', 'bookstore'],
  'shop=hairdresser': ['미용실'],
  'shop=laundry': ['세탁소', 'laundry'],
  'shop=optician': ['안경점', '안경원', 'optician'],
  'shop=supermarket': ['마트', '슈퍼', '슈퍼마켓', 'supermarket'],
  'tourism=hotel': ['호텔', 'hotel'],
};

const ACCESSIBLE_TOILET_KEYWORDS = ['장애인화장실', 'accessible toilet'];
export const ELEVATOR_KEYWORDS = ['엘리베이터', 'elevator'];

/** One office under its former, current and newest title. */
export const COMMUNITY_CENTER_TITLES = ['사무소', '주민센터', '행정복지센터'];

/** Returns the words by which people ask for the nearest place of this kind. */
export function getKeywords(tags: OsmTags, category: Category): string[] {
  const isCommunityCenter =
    category === 'public' && /(주민|행정복지) ?센터$/.test(tags.name ?? '');
  const isAccessibleToilet =
    category === 'toilet' && ['yes', 'designated'].includes(tags.wheelchair);
  return [
    ...CATEGORY_KEYWORDS[category],
    ...(isAccessibleToilet ? ACCESSIBLE_TOILET_KEYWORDS : []),
    ...['amenity', 'leisure', 'shop', 'tourism'].flatMap(
      key => TAG_KEYWORDS[`${key}=${tags[key]}`] ?? [],
    ),
    ...(isCommunityCenter ? ['주민센터', '행정복지센터', '동사무소'] : []),
  ];
}
