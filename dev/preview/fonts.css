@font-face {
  font-family: Pretendard-Medium;
  src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}

@font-face {
  font-family: Pretendard-ExtraBold;
  src: url('../../src/assets/fonts/Pretendard-ExtraBold.otf');
}
