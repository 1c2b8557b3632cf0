:root {
  --page: #dde2ec;
  --card: #fff;
  --well: #eef2f8;
  --line: #c3cbda;
  --text: #0b0d12;
  --muted: #475063;
  --accent: #0a46a6;
  --hazard: #ffd60a;
  --danger: #991208;
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Pretendard-Medium,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font: 22px Pretendard-ExtraBold;
}
h2 {
  font: 15px Pretendard-Bold;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 20px;
  padding: 18px;
}
header {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}

.phone {
  position: relative;
  overflow: hidden;
  border: 10px solid #2e3547;
  border-radius: 46px;
  background: #0b0d12;
  box-shadow: 0 16px 40px #0b0d1240;
}
.phone iframe {
  display: block;
  border: 0;
}
.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000000d9;
  color: #fff;
  font: 22px Pretendard-Bold;
}

.controls {
  display: grid;
  grid-template-columns: 460px;
  gap: 12px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 9px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
}
.hint {
  color: var(--muted);
}
.error {
  color: var(--danger);
}

.badge {
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--card);
  font: 13px Pretendard-Bold;
}
.badge:is([data-source='standIn'], [data-source='sample']) {
  background: var(--hazard);
}
.badge[data-source='unavailable'] {
  background: var(--danger);
  color: #fff;
}

.log {
  flex: 1 1 300px;
  max-width: 520px;
  height: min(864px, 100vh - 36px);
}
.log ol {
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
.log li {
  display: grid;
  grid-template-columns: 36px 62px 1fr;
  gap: 6px;
  padding: 7px 0;
  border-top: 1px solid var(--well);
  word-break: keep-all;
}
.log time {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}
.log .kind {
  font-family: Pretendard-Bold;
}
.log [data-kind='speech'] .kind {
  color: var(--accent);
}
.log [data-kind='notification'] .kind {
  color: var(--danger);
}
.log :is([data-kind='system'], [data-kind='vibration']) {
  color: var(--muted);
}
