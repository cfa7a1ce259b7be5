@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Replaces react-native-web's font stack. An icon sets its font inline, which takes precedence. */
body,
#root :is([dir], input, textarea) {
  font-family:
    -apple-system, BlinkMacSystemFont, Inter, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP',
    system-ui, sans-serif;
}

/* A phone draws no focus ring and keeps no space for a scroll bar. */
div {
  scrollbar-width: none;
}

input[dir],
textarea[dir] {
  outline: none;
}

/* react-native-safe-area-context measures the insets as the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding-top: max(env(safe-area-inset-top), var(--inset-top)) !important;
  padding-bottom: max(env(safe-area-inset-bottom), var(--inset-bottom)) !important;
}
