export default {
  tagline: '몇 시 방향인지 알려 주는 길 안내',
  reasons: {
    location: '현재 위치로 주변 시설을 찾고 걸음마다 길을 안내합니다.',
    hazards:
      '지도에 있는 횡단보도와 계단을 미리 알려 줍니다. 흰지팡이는 계속 사용하세요.',
    privacy: '계정이 없습니다. 내 정보는 이 휴대폰에만 저장됩니다.',
  },
  display: '글자 크기와 색상',
  displayTitle: '화면',
  done: '완료',
  continue: '계속',
  openSettings: '휴대폰 설정 열기',
  openSettingsShort: '설정 열기',
  granted: '위치를 사용할 수 있습니다.',
  denied: {
    title: '위치 권한이 없습니다',
    body: '주변 보기와 길 안내에는 위치가 필요합니다. 검색과 설정은 그대로 쓸 수 있습니다.',
  },
  approximate: {
    title: '정확한 위치가 꺼져 있습니다',
    body: '대략적인 위치는 1킬로미터 넘게 틀릴 수 있습니다. 주변 보기와 길 안내를 쓰려면 길눈의 정확한 위치를 켜 주세요.',
  },
  services_off: {
    title: '위치 서비스가 꺼져 있습니다',
    body: '주변 보기와 길 안내를 쓰려면 휴대폰 설정에서 위치를 켜 주세요. iPhone에서는 ‘개인정보 보호 및 보안’ 메뉴에서 켭니다.',
  },
};
