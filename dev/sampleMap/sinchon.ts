import type {District} from './buildDistrict';
import {
  BUS_STOP,
  CAFE,
  CONVENIENCE_STORE,
  STATION,
  SUBWAY_EXIT,
  TOILET,
  addDescription,
  addName,
  createAddressTags,
} from './placeTags';

/** Invented streets and places around the real position of Sinchon Station. */
// prettier-ignore
export const SINCHON: District = {
  origin: {lat: 37.555131, lon: 126.936926},
  rotationDeg: 12,
  firstId: 200_000,
  grid: {
    northSouth: [
      {offsetM: -190, streetClass: 'lane', crossing: 'unmarked', name: ['노을길', 'Noeul-gil']},
      {offsetM: -95, streetClass: 'lane', crossing: 'unmarked', name: ['청춘로1길', 'Cheongchun-ro 1-gil']},
      {offsetM: 0, streetClass: 'road', crossing: 'signal', name: ['청춘로', 'Cheongchun-ro']},
      {offsetM: 100, streetClass: 'lane', crossing: 'unmarked', name: ['청춘로2길', 'Cheongchun-ro 2-gil']},
      {offsetM: 200, streetClass: 'lane', crossing: 'unmarked', name: ['기찻길', 'Gichat-gil']},
    ],
    eastWest: [
      {offsetM: -110, streetClass: 'lane', crossing: 'unmarked', name: ['나루길', 'Naru-gil']},
      {offsetM: 0, streetClass: 'avenue', crossing: 'audibleSignal', name: ['새터대로', 'Saeteo-daero']},
      {offsetM: 110, streetClass: 'lane', crossing: 'unmarked', name: ['글벗길', 'Geulbeot-gil']},
      {offsetM: 210, streetClass: 'road', crossing: 'audibleSignal', name: ['배움로', 'Baeum-ro']},
      {offsetM: 320, streetClass: 'road', crossing: 'marked', name: ['푸른숲로', 'Pureunsup-ro']},
      {offsetM: 480, streetClass: 'lane', crossing: 'unmarked', name: ['산마루길', 'Sanmaru-gil']},
    ],
  },
  station: {
    node: [[3, 3], addName(STATION, '신촌', 'Sinchon')],
    exits: [
      [[-10, 24], {...SUBWAY_EXIT, ref: '2', wheelchair: 'yes'}],
      [[10, 24], {...SUBWAY_EXIT, ref: '3', wheelchair: 'no'}],
    ],
  },
  nodes: [
    [[14, 72], addName(CAFE, '카페 글벗', 'Cafe Geulbeot')],
    [[-14, 92], addName(CAFE, '푸른숲 다방', 'Green Forest Tearoom')],
    [[60, 121], addName(CAFE, '오후 세 시', 'Three in the Afternoon')],
    [[-14, 50], addName(CONVENIENCE_STORE, '하루마트 신촌점', 'Haru Mart Sinchon')],
    [[48, 21], addName(TOILET, '신촌광장 화장실', 'Sinchon Square toilet')],
    [[-50, 12], addName({...BUS_STOP, ref: '90201'}, '신촌 오거리', 'Sinchon Junction')],
    [[89, 160], addName({amenity: 'police'}, '청춘 파출소', 'Cheongchun Police Box')],
  ],
  areas: [
    {
      // The main entrance is 400 m north of the Sinchon position, [7, 40].
      bounds: [11, 420, 60, 460],
      tags: addName({building: 'public', amenity: 'community_centre', ...createAddressTags('청춘로', 44)}, '신촌복지관', 'Sinchon Welfare Center'),
      entrances: [
        [[11, 440], addDescription({entrance: 'main', wheelchair: 'yes'}, '점자 안내판 옆', 'Beside the braille sign')],
        [[36, 460], {entrance: 'yes', wheelchair: 'no'}],
      ],
    },
  ],
  paths: [],
};
