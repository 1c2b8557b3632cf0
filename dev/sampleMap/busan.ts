import type {District} from './buildDistrict';
import {
  CAFE,
  CONVENIENCE_STORE,
  STATION,
  SUBWAY_EXIT,
  TOILET,
  addName,
} from './placeTags';

/** A few invented places outside every service area, with no streets. */
// prettier-ignore
export const BUSAN: District = {
  origin: {lat: 35.1578, lon: 129.0592},
  rotationDeg: 0,
  firstId: 300_000,
  grid: {northSouth: [], eastWest: []},
  station: {
    node: [[-60, 120], addName(STATION, '서면', 'Seomyeon')],
    exits: [[[-45, 100], {...SUBWAY_EXIT, ref: '1'}]],
  },
  nodes: [
    [[30, 50], addName(CAFE, '파도 커피', 'Wave Coffee')],
    [[-70, -20], addName(CAFE, '동백 다방', 'Camellia Tearoom')],
    [[55, -35], addName(CONVENIENCE_STORE, '하루마트 부산점', 'Haru Mart Busan')],
    [[-20, 80], TOILET],
    [[140, 160], addName({amenity: 'library'}, '부산바다도서관', 'Busan Sea Library')],
  ],
  areas: [],
  paths: [],
};
