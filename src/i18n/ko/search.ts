export default {
  fieldLabel: '장소 검색',
  placeholder: '장소 이름이나 주소',
  shortPlaceholder: '장소',
  clear: '검색어 지우기',
  shortClear: '지우기',
  cleared: '지웠습니다',
  idle: '어디로 갈까요?',
  idleDetail:
    '장소 이름, 역 출구, 주소를 입력하세요. 초성이나 키보드의 음성 입력으로도 찾을 수 있습니다.',
  searching: '찾는 중',
  resultCount_other: '검색 결과 {{count}}곳',
  resultOrder_other: '검색 결과 {{count}}곳, 정확도순',
  noResults: '검색 결과가 없습니다',
  noResultsDetail: '잘못 쓴 글자가 없는지 확인하거나 더 짧게 입력해 보세요.',
  unavailable: '검색할 수 없습니다',
  unavailableDetail:
    '인터넷 연결을 확인하세요. 저장한 장소는 그대로 쓸 수 있습니다.',
  lastResults: '아래는 이전 검색 결과입니다.',
};
