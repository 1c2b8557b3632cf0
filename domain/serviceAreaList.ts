import type {Coordinates} from './coordinates';
import {offsetCoordinates} from './geodesy';
import type {ServiceArea} from './serviceArea';

const STATION_RADIUS_M = 1000;
const CIRCLE_VERTEX_COUNT = 72;

function createSeoulStationArea(
  id: string,
  name: string,
  nameEn: string,
  center: Coordinates,
): ServiceArea {
  const polygon = Array.from({length: CIRCLE_VERTEX_COUNT}, (_, index) =>
    offsetCoordinates(
      center,
      (index * 360) / CIRCLE_VERTEX_COUNT,
      STATION_RADIUS_M,
    ),
  );
  return {
    id,
    name,
    nameEn,
    city: '서울',
    cityEn: 'Seoul',
    center,
    polygon,
    active: true,
  };
}

/**
 * Every area with route guidance, for the app and the server. Station positions
 * come from the Seoul Metropolitan Government. The two district outlines are
 * coarse polygons around the July 2026 administrative boundaries (Statistics
 * Korea SGIS, KOGL Type 1, as edited by vuski/admdongkor, CC BY 4.0).
 */
// prettier-ignore
export const SERVICE_AREAS: readonly ServiceArea[] = [
  createSeoulStationArea('hongik-univ', '홍대입구역', 'Hongik Univ.', {lat: 37.55679, lon: 126.923708}),
  createSeoulStationArea('sinchon', '신촌역', 'Sinchon', {lat: 37.555131, lon: 126.936926}),
  createSeoulStationArea('yeouido', '여의도역', 'Yeouido', {lat: 37.521747, lon: 126.924357}),
  createSeoulStationArea('yeouinaru', '여의나루역', 'Yeouinaru', {lat: 37.527098, lon: 126.932901}),
  createSeoulStationArea('konkuk-univ', '건대입구역', 'Konkuk Univ.', {lat: 37.540373, lon: 127.069191}),
  createSeoulStationArea('ewha-womans-univ', '이대역', 'Ewha Womans Univ.', {lat: 37.556733, lon: 126.946013}),
  createSeoulStationArea('magok', '마곡역', 'Magok', {lat: 37.560183, lon: 126.825448}),
  createSeoulStationArea('gangnam', '강남역', 'Gangnam', {lat: 37.49799, lon: 127.027912}),
  createSeoulStationArea('sookmyung-womens-univ', '숙대입구역', "Sookmyung Women's Univ.", {lat: 37.54456, lon: 126.972106}),
  createSeoulStationArea('seoul-station', '서울역', 'Seoul Station', {lat: 37.556228, lon: 126.972135}),
  createSeoulStationArea('hyehwa', '혜화역', 'Hyehwa', {lat: 37.582336, lon: 127.001844}),
  createSeoulStationArea('wangsimni', '왕십리역', 'Wangsimni', {lat: 37.561238, lon: 127.036954}),
  createSeoulStationArea('dongdaemun-history-culture-park', '동대문역사문화공원역', 'Dongdaemun History & Culture Park', {lat: 37.565613, lon: 127.009054}),
  createSeoulStationArea('seongsu', '성수역', 'Seongsu', {lat: 37.544581, lon: 127.055961}),
  createSeoulStationArea('hoegi', '회기역', 'Hoegi', {lat: 37.58946, lon: 127.057583}),
  createSeoulStationArea('hankuk-univ-foreign-studies', '외대앞역', 'Hankuk Univ. of Foreign Studies', {lat: 37.596073, lon: 127.063549}),
  createSeoulStationArea('seodaemun', '서대문역', 'Seodaemun', {lat: 37.565773, lon: 126.966641}),
  createSeoulStationArea('chungjeongno', '충정로역', 'Chungjeongno', {lat: 37.559704, lon: 126.964378}),
  {
    id: 'saerom-dong', name: '새롬동', nameEn: 'Saerom-dong', city: '세종', cityEn: 'Sejong', active: true,
    center: {lat: 36.4855, lon: 127.249},
    polygon: [
      {lat: 36.4917, lon: 127.256},
      {lat: 36.4867, lon: 127.2576},
      {lat: 36.4833, lon: 127.2599},
      {lat: 36.478, lon: 127.2433},
      {lat: 36.4833, lon: 127.2418},
      {lat: 36.4884, lon: 127.2383},
      {lat: 36.4911, lon: 127.2486},
    ],
  },
  {
    id: 'sanseong-dong', name: '산성동', nameEn: 'Sanseong-dong', city: '대전', cityEn: 'Daejeon', active: true,
    // The built-up north-west tip; the centroid lies on a mountain.
    center: {lat: 36.306, lon: 127.388},
    polygon: [
      {lat: 36.2741, lon: 127.3691},
      {lat: 36.2893, lon: 127.3668},
      {lat: 36.2975, lon: 127.378},
      {lat: 36.3155, lon: 127.3843},
      {lat: 36.3179, lon: 127.3941},
      {lat: 36.3046, lon: 127.4024},
      {lat: 36.3059, lon: 127.4095},
      {lat: 36.2941, lon: 127.4356},
      {lat: 36.2781, lon: 127.4364},
      {lat: 36.2702, lon: 127.4429},
      {lat: 36.2571, lon: 127.4339},
      {lat: 36.2543, lon: 127.442},
      {lat: 36.2507, lon: 127.4392},
      {lat: 36.237, lon: 127.4468},
      {lat: 36.2257, lon: 127.4368},
      {lat: 36.2246, lon: 127.4294},
      {lat: 36.2109, lon: 127.4299},
      {lat: 36.2055, lon: 127.4246},
      {lat: 36.2096, lon: 127.4076},
      {lat: 36.2296, lon: 127.3975},
      {lat: 36.2319, lon: 127.3853},
      {lat: 36.2633, lon: 127.3862},
      {lat: 36.2699, lon: 127.3682},
    ],
  },
];
