:root {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
}

@media (max-height: 700px) {
  :root {
    --status-bar-height: 24px;
    --home-bar-height: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0b0d12;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width, and its text fields draw no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* A desktop browser has no safe area. SafeAreaProvider reads the insets from this element's padding. */
[style*='safe-area-inset-top'] {
  padding: var(--status-bar-height) 0 var(--home-bar-height) !important;
}
