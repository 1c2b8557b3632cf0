export default {
  title: '경로',
  currentLocation: '현재 위치',
  notChosen: '선택 안 함',
  choose: '선택',
  change: '변경',
  loading: '경로 찾는 중',
  startGuidance: '안내 시작',
  starting: '준비 중',
  start: {
    caption: '출발',
    change: '출발지 변경',
    entranceCaption: '나가는 곳',
    changeEntrance: '나가는 곳 변경',
    entranceTitle: '어디로 나가세요?',
  },
  destination: {
    caption: '도착',
    choose: '목적지 선택',
    change: '목적지 변경',
    entranceCaption: '들어가는 곳',
    changeEntrance: '들어가는 곳 변경',
    entranceTitle: '어디로 들어가세요?',
  },
  summary: {
    spoken: '{{destination}}까지 {{length}}. {{crosswalks}}, {{stairs}}.',
    changed: '경로가 바뀌었습니다.',
    crosswalks_other: '횡단보도',
    crosswalkCount_other: '횡단보도 {{count}}곳',
    stairs: '지도상 계단',
    stairsCount_zero: '지도상 계단 없음',
    stairsCount_other: '계단 {{count}}곳',
    preview_other: '전체 {{count}}단계 미리 보기',
  },
  note: {
    unmarkedCrossing_other: '횡단보도 없는 찻길이 {{count}}곳 있습니다.',
    roadMedian: '$t(place:roadMedianWarning)',
    entranceUnknown:
      '$t(place:entrance.unknown). $t(place:entrance.unknownDetail)',
    entranceSteps: '입구에 계단이나 턱이 있습니다.',
    underground: '지하 구간이 있습니다. 지하에서는 위치를 놓칠 수 있습니다.',
    sharedStreet: '차와 함께 다니는 구간이 있습니다.',
    inferredSidewalk:
      '보도 정보가 없는 구간이 있습니다. 차도 옆에 보도가 있다고 보고 안내합니다.',
  },
  problem: {
    no_destination: {
      title: '목적지를 골라 주세요',
      body: '저장한 장소에서 고르거나 출발지 근처를 검색하세요.',
    },
    location_blocked: {
      title: '정확한 위치가 필요합니다',
      body: '길 안내를 쓰려면 휴대폰 설정에서 켜 주세요. 출발지를 고르면 경로를 미리 볼 수 있습니다.',
    },
    waiting_for_fix: {
      title: '위치를 찾고 있습니다',
      body: '길의 어느 쪽에 있는지 아직 알 수 없습니다. 트인 곳에서 기다리거나, 가까운 장소나 지하철 출구에서 출발하세요.',
    },
    start_outside: {
      title: '길 안내 지역이 아닙니다',
      body: '출발지가 길 안내 지역 밖입니다. 주변 시설은 찾을 수 있습니다.',
    },
    destination_outside: {
      title: '길 안내 지역이 아닙니다',
      body: '목적지가 길 안내 지역 밖입니다. 주변 시설은 찾을 수 있습니다.',
    },
    both_outside: {
      title: '길 안내 지역이 아닙니다',
      body: '출발지와 목적지가 모두 길 안내 지역 밖입니다. 주변 시설은 찾을 수 있습니다.',
    },
    outside_service_area: {
      title: '길 안내 지역이 아닙니다',
      body: '출발지나 목적지가 길 안내 지역 밖입니다. 주변 시설은 찾을 수 있습니다.',
    },
    already_there: {
      title: '이미 도착했습니다',
      body: '목적지가 몇 걸음 안에 있습니다.',
    },
    same_position: {
      title: '걸을 구간이 없습니다',
      body: '출발지와 목적지가 같은 곳입니다.',
    },
    offline: {
      title: '오프라인이라 경로를 찾을 수 없습니다',
      body: '인터넷 연결을 확인하고 다시 시도하세요.',
    },
    no_route: {
      title: '도보 경로를 찾지 못했습니다',
      body: '두 곳을 잇는 길이 길 안내 지역 지도에 없습니다. 더 가까운 출발지나 다른 입구를 골라 보세요.',
    },
    server_busy: {
      title: '지금은 경로를 찾을 수 없습니다',
      body: '길눈 서버가 응답하지 못했습니다. 잠시 뒤에 다시 시도하세요.',
    },
  },
  caveat: {
    location_blocked:
      '경로는 미리 볼 수 있습니다. 안내를 시작하려면 정확한 위치를 켜 주세요.',
    location_uncertain:
      '위치가 정확하지 않습니다. 위치를 다시 찾으면 시작할 수 있습니다.',
    far_from_start: '출발지에서 {{distance}} 떨어져 있습니다.',
    farFromStartOffer: '경로를 미리 보거나 현재 위치에서 출발할 수 있습니다.',
    cleared: '안내를 시작할 수 있습니다.',
  },
  remedy: {
    chooseStart: '출발지 고르기',
    chooseDestination: '목적지 찾기',
    seeServiceAreas: '길 안내 지역 보기',
    retry: '$t(common:retry)',
    routeFromHere: '여기서 출발',
  },
  shortRemedy: {
    chooseStart: '출발지 선택',
    chooseDestination: '목적지 찾기',
    seeServiceAreas: '지역 보기',
    retry: '$t(common:retry)',
  },
  picker: {
    title: {start: '출발지', destination: '목적지'},
    saved: '저장한 장소',
    exits: '가까운 지하철 출구',
    nearby: '가까운 장소',
    hint: '저장한 장소도 여기에 나옵니다.',
  },
  steps: {
    title: '미리 보기',
    number: '{{number}}단계',
    distanceToNext: '다음 단계까지 {{distance}}.',
    readAloud: '읽어 주기',
    stopReading: '그만 읽기',
    stopped: '읽기를 멈췄습니다',
  },
};
