button,
input[type='text'] {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  font-family: Pretendard-Bold;
  white-space: nowrap;
  cursor: pointer;
}
button:enabled:hover {
  border-color: var(--accent);
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}

input {
  flex: 1;
  min-width: 0;
  accent-color: var(--accent);
  font-variant-numeric: tabular-nums;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}

.buttons,
.field {
  display: flex;
  align-items: center;
  gap: 8px;
}
.buttons button,
.choices button {
  flex: auto;
}
.field > span:first-child {
  flex: 0 0 80px;
  color: var(--muted);
}
.field .value {
  flex: 0 0 40px;
  text-align: right;
  font-variant-numeric: tabular-nums;
}

.choices {
  display: flex;
  flex: 1;
  padding: 2px;
  border-radius: 10px;
  background: var(--well);
}
.choices button {
  min-height: 30px;
  padding: 0 8px;
  border-color: transparent;
  border-radius: 8px;
  background: none;
}
.choices button[aria-pressed='true'] {
  background: var(--text);
  color: #fff;
}
