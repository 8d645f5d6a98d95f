/* The phone's screen: safe areas, status bar and home indicator. */
:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
  color-scheme: light dark;
}
@media (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}
@media (min-height: 930px) {
  :root {
    --top-inset: 62px;
  }
}

body {
  margin: 0;
  overflow: hidden;
  background: #000;
}

/* The safe-area library measures env(safe-area-inset-*) on a hidden element, and a page cannot set those variables. */
body > div[style*="safe-area-inset"] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* iOS draws no scroll track, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
.app :is(input, textarea) {
  outline: none;
}

/* react-native-web draws a Material switch. These rules give it the iOS shape. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role="switch"]) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
div:has(> input[role="switch"]) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  left: 0;
}
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  left: 20px;
}
div:has(> input[role="switch"]:disabled) {
  opacity: 0.5;
}

.app {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}
.app.hidden {
  visibility: hidden;
}

.status-bar,
.home-indicator {
  position: fixed;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: var(--top-inset);
  padding: 0 28px 0 44px;
  font: 16px "Outfit-SemiBold";
  color: #fff;
  mix-blend-mode: difference;
}

/* Generated content, so that a text query never matches the status bar. */
.status-bar [data-time]::before {
  content: attr(data-time);
}
.status-icons::before {
  content: "\F08BE\F05A9\F0079";
  font: 16px "MaterialDesignIcons";
  letter-spacing: 3px;
}
.status-icons[data-silent="true"]::before {
  content: "\F009B\F08BE\F05A9\F0079";
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--bottom-inset));
  border-radius: 3px;
  /* White on a dark background, black on a light one. */
  backdrop-filter: grayscale(1) contrast(100) invert(1);
}
