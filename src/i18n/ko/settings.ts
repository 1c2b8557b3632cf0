export default {
  saveFailed:
    '설정을 저장하지 못했습니다. 길눈을 닫을 때까지만 유지됩니다. 휴대폰의 저장 공간을 확인해 주세요.',
  increase: '{{title}} 늘리기',
  decrease: '{{title}} 줄이기',
  preview: '글자 미리 보기',
  theme: {
    title: '색상',
    sample: '가',
    dark: {text: '어둡게', label: '고대비 어둡게'},
    light: {text: '밝게', label: '고대비 밝게'},
    yellow: {text: '노랑', label: '검정 바탕에 노랑'},
  },
  textScale: {
    title: '글자 크기',
    value: '{{value}}%',
    spokenValue: '{{value}}퍼센트',
  },
  speechRate: {
    title: '말하기 속도',
    value: '{{value}}배',
    spokenValue: '{{value}}배',
  },
  announceEveryM: {
    title: '안내 간격',
    value: '{{value}}\u00A0m',
    spokenValue: '{{value}}미터',
  },
  offRouteM: {
    title: '경로 이탈 알림 거리',
    value: '{{value}}\u00A0m',
    spokenValue: '{{value}}미터',
  },
  mapVisible: {title: '지도', on: '지도 켜짐', off: '지도 꺼짐'},
  vibration: {title: '진동', on: '진동 켜짐', off: '진동 꺼짐'},
  speechTest: {
    label: '예시 문장 듣기',
    phrase: '이렇게 안내합니다. 12시 방향으로 25미터 간 뒤, 오른쪽입니다.',
  },
  speechUnavailable: {
    no_engine:
      '음성 엔진이 없어 소리로 안내할 수 없습니다. 휴대폰의 텍스트 음성 변환 설정에서 설치해 주세요.',
    no_voice:
      '한국어 음성이 없어 소리로 안내할 수 없습니다. 휴대폰의 텍스트 음성 변환 설정에서 추가해 주세요.',
  },
  patterns: {
    open: '진동 느껴 보기',
    title: '진동 종류',
    introduction: '누르면 진동을 느껴 볼 수 있습니다.',
    disabled: '진동이 꺼져 있어 길 안내 중에는 울리지 않습니다.',
    turn_left: {title: '왼쪽으로 돌기', rhythm: '세 번'},
    turn_right: {title: '오른쪽으로 돌기', rhythm: '두 번'},
    hazard: {title: '횡단보도, 계단', rhythm: '빠르게 다섯 번'},
    off_route: {title: '경로 이탈', rhythm: '길게 한 번'},
    aligned: {title: '방향 맞음', rhythm: '짧게 한 번'},
    arrival: {title: '도착', rhythm: '짧게, 이어서 길게'},
  },
  serviceAreas: {
    title: '길 안내 지역',
    introduction:
      '서울은 아래 지하철역에서 1\u00A0km 이내, 그 밖의 도시는 아래 동네에서 길을 안내합니다. 주변 보기와 검색은 다른 곳에서도 쓸 수 있습니다.',
    current: '지금 있는 곳',
  },
  about: {
    title: '길눈 정보',
    version: '버전 {{version}}',
    limits: {
      title: '길눈이 알 수 없는 것',
      paragraphs: [
        '차량, 신호등 색, 공사, 장애물은 알 수 없으며, 건너도 안전하다고 말하지 않습니다. 흰지팡이나 안내견과 함께 다니세요.',
        '지도에 있는 횡단보도와 계단만 알려 줍니다. 빠진 곳이 있고, 대부분의 건물은 입구 정보가 없습니다.',
        '높은 건물 사이에서는 위치가 수십 미터 틀리거나 길 건너편으로 잡힐 수 있습니다. 지하에서는 위치를 놓칩니다.',
      ],
    },
    privacy: {
      title: '개인정보',
      paragraphs: [
        '계정, 광고, 추적이 없습니다. 저장한 장소와 설정은 이 휴대폰에만 있습니다.',
        '장소와 경로를 찾을 때 좌표, 선택한 입구, 검색어만 길눈 서버로 보냅니다. 서버는 이를 보관하지 않습니다.',
      ],
    },
    data: {
      title: '데이터 출처',
      paragraphs: [
        '지도, 길, 장소: © OpenStreetMap 기여자, Open Database License (openstreetmap.org/\u200Bcopyright).',
        '횡단보도, 음향신호기, 엘리베이터, 화장실, 버스 정류장, 지하철역: 서울특별시 (data.seoul.go.kr), 공공데이터포털 (data.go.kr).',
        '행정동 경계: 통계청 SGIS (공공누리 제1유형), vuski/admdongkor 편집 (CC BY 4.0).',
      ],
    },
    licenses: {
      title: '라이선스',
      paragraphs: [
        '길눈, React Native: MIT License.',
        'Pretendard 글꼴, © 길형진: SIL Open Font License 1.1.',
        'Lucide 아이콘: ISC License.',
        'MapLibre Native: BSD 2-Clause License.',
      ],
    },
  },
};
