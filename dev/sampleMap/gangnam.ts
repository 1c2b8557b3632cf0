import type {District} from './buildDistrict';
import {
  BUS_STOP,
  CAFE,
  CONVENIENCE_STORE,
  FOOTWAY,
  STATION,
  SUBWAY_EXIT,
  TOILET,
  addDescription,
  addName,
  createAddressTags,
} from './placeTags';

const UNDERGROUND = {tunnel: 'yes', layer: '-1'};

/** Invented streets and places around the real position of Gangnam Station. */
// prettier-ignore
export const GANGNAM: District = {
  origin: {lat: 37.49799, lon: 127.027912},
  rotationDeg: -18,
  firstId: 100_000,
  grid: {
    northSouth: [
      {offsetM: -320, streetClass: 'lane', crossing: 'unmarked', name: ['솔바람길', 'Solbaram-gil']},
      {offsetM: -215, streetClass: 'road', crossing: 'unmarked', name: ['버들로', 'Beodeul-ro']},
      {offsetM: -110, streetClass: 'lane', crossing: 'unmarked', name: ['한빛대로1길', 'Hanbit-daero 1-gil']},
      {offsetM: 0, streetClass: 'avenue', crossing: 'audibleSignal', name: ['한빛대로', 'Hanbit-daero']},
      {offsetM: 110, streetClass: 'lane', crossing: 'unmarked', name: ['한빛대로2길', 'Hanbit-daero 2-gil']},
      {offsetM: 220, streetClass: 'road', crossing: 'marked', name: ['은행나무로', 'Eunhaengnamu-ro']},
      {offsetM: 340, streetClass: 'lane', crossing: 'unmarked', name: ['언덕길', 'Eondeok-gil']},
    ],
    eastWest: [
      {offsetM: -290, streetClass: 'lane', crossing: 'unmarked', name: ['샘터길', 'Saemteo-gil']},
      {offsetM: -200, streetClass: 'road', crossing: 'marked', name: ['다솜로', 'Dasom-ro']},
      {offsetM: -100, streetClass: 'lane', crossing: 'unmarked', name: ['새솔로1길', 'Saesol-ro 1-gil']},
      {offsetM: 0, streetClass: 'avenue', crossing: 'signal', name: ['새솔로', 'Saesol-ro']},
      {offsetM: 120, streetClass: 'road', crossing: 'audibleSignal', name: ['느티나무로', 'Neutinamu-ro']},
      {offsetM: 220, streetClass: 'lane', crossing: 'unmarked', name: ['책마을길', 'Chaengmaeul-gil']},
      {offsetM: 320, streetClass: 'lane', crossing: 'unmarked', name: ['별빛길', 'Byeolbit-gil']},
    ],
  },
  station: {
    node: [[3, 3], addName(STATION, '강남', 'Gangnam')],
    exits: [
      [[17, 24], {...SUBWAY_EXIT, ref: '1', wheelchair: 'no'}],
      [[-17, 24], {...SUBWAY_EXIT, ref: '2', wheelchair: 'yes'}],
      [[-17, -24], {...SUBWAY_EXIT, ref: '3'}],
      [[17, -24], {...SUBWAY_EXIT, ref: '10', wheelchair: 'no'}],
    ],
  },
  nodes: [
    // 40 m due east of the default position, [14, 60].
    [[52.04, 47.64], TOILET],
    [[-24, 96], addName({...TOILET, level: '-1', opening_hours: '05:30-24:00'}, '강남역 화장실', 'Gangnam Station toilet')],
    [[124, 140], addName({...TOILET, opening_hours: '24/7'}, '공원 화장실', 'Park toilet')],
    [[21, 92], addName({...CAFE, ...createAddressTags('한빛대로', 12)}, '느티나무 커피', 'Zelkova Coffee')],
    [[-21, 44], addName({...CAFE, level: '1'}, '모퉁이 찻집', 'Corner Teahouse')],
    [[70, 29], addName(CAFE, '카페 온기', 'Cafe Ongi')],
    [[-60, -22], addName(CAFE, '아침달 로스터스', 'Morning Moon Roasters')],
    [[150, -22], addName(CAFE, '천천히 걷는 사람들의 핸드드립 커피 연구소 새솔로점', 'Slow Walkers Hand Drip Coffee Laboratory Saesol-ro Branch')],
    [[21, 36], addName({...CONVENIENCE_STORE, opening_hours: '24/7'}, '하루마트 강남점', 'Haru Mart Gangnam')],
    [[-70, 134], addName(CONVENIENCE_STORE, '반디 편의점', 'Bandi Store')],
    [[99, -60], addName(CONVENIENCE_STORE, '하루마트 새솔점', 'Haru Mart Saesol')],
    [[12, 80], addName({...BUS_STOP, ref: '90101'}, '한빛타워 앞', 'Hanbit Tower')],
    [[-3, 160], addName({...BUS_STOP, ref: '90102'}, '느티나무 사거리(중)', 'Neutinamu Junction')],
    [[80, -12], addName({...BUS_STOP, ref: '90103'}, '새솔로 입구', 'Saesol-ro Entrance')],
    [[-21, 76], addName({amenity: 'pharmacy'}, '온누리봄 약국', 'Spring Pharmacy')],
    [[-229, 60], addName({shop: 'bakery'}, '버들 빵집', 'Willow Bakery')],
    [[160, 188], {highway: 'elevator'}],
    [[194, 190], addName({tourism: 'attraction'}, '하늘정원', 'Sky Garden')],
    [[-62, -150], addName({shop: 'books', level: '-1'}, '지하 책방', 'Underground Bookshop')],
    // Outside the service area.
    [[1900, 2050], addName({amenity: 'townhall'}, '강남구청', 'Gangnam-gu Office')],
  ],
  areas: [
    {
      bounds: [18, 170, 70, 212],
      tags: addName({building: 'public', amenity: 'library', opening_hours: '09:00-18:00', ...createAddressTags('한빛대로', 28)}, '강남도서관', 'Gangnam Library'),
      entrances: [
        [[18, 190], addDescription({entrance: 'main', wheelchair: 'yes', automatic_door: 'yes'}, '자동문', 'Automatic door')],
        [[44, 212], addDescription({entrance: 'yes', wheelchair: 'no', step_count: '6'}, '계단 6칸', '6 steps')],
        [[70, 190], {entrance: 'yes'}],
      ],
    },
    {
      bounds: [-190, 18, -140, 56],
      tags: addName({building: 'public', amenity: 'post_office', ...createAddressTags('새솔로', 31)}, '강남우체국', 'Gangnam Post Office'),
      entrances: [[[-165, 18], {entrance: 'main', wheelchair: 'yes'}]],
    },
    {
      bounds: [231, -80, 280, -30],
      tags: addName({building: 'public', amenity: 'townhall', ...createAddressTags('은행나무로', 7)}, '한빛동 주민센터', 'Hanbit-dong Community Center'),
      entrances: [[[231, -55], {entrance: 'main', wheelchair: 'yes'}]],
    },
    {bounds: [-56, 30, -18, 58], tags: addName({building: 'commercial'}, '한빛빌딩', 'Hanbit Building')},
    {bounds: [117, 130, 210, 213], tags: addName({leisure: 'park'}, '느티나무 공원', 'Zelkova Park')},
  ],
  paths: [
    // The only way to Sky Garden: a ramp, stairs and an elevator.
    {points: [[130, 127], [130, 150]], tags: FOOTWAY},
    {points: [[130, 150], [130, 165]], tags: {...FOOTWAY, incline: '8%', ramp: 'yes', 'ramp:wheelchair': 'yes'}},
    {points: [[130, 165], [130, 205], [142, 205]], tags: FOOTWAY},
    {points: [[142, 205], [150, 205]], tags: {highway: 'steps', incline: 'up', step_count: '14', handrail: 'yes'}},
    {points: [[150, 205], [160, 205], [160, 188], [160, 160], [192, 160], [192, 188]], tags: FOOTWAY},
    // The only way to Underground Bookshop.
    {points: [[-14, -148], [-24, -148]], tags: {highway: 'steps', incline: 'down'}},
    {points: [[-24, -148], [-62, -148]], tags: {...FOOTWAY, ...UNDERGROUND}},
  ],
};
