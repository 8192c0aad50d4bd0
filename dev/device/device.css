/* A small phone has a short status bar and a home button; a tall one has a notch and a home bar. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  color-scheme: light dark;
}

@media (height >= 800px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures an element padded by env(), which is zero on a desktop. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The status bar and the home bar. */
body::before,
body::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  mix-blend-mode: difference;
}

body::before {
  content: '9:41';
  top: 0;
  left: calc(var(--inset-top) * 0.9);
  color: white;
  font: calc(10px + var(--inset-top) / 9) / var(--inset-top)
    PlusJakartaSans-Bold;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: white;
}

.live-camera,
.media-player {
  position: absolute;
  width: 100%;
  height: 100%;
}

.live-camera {
  object-fit: cover;
}

@media (prefers-reduced-motion: no-preference) {
  .live-camera {
    animation: pan 10s steps(150) infinite alternate;
  }
}

@keyframes pan {
  from {
    object-position: 0 50%;
  }
  to {
    object-position: 100% 50%;
  }
}

.date-time-picker {
  height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: rgb(118 118 128 / 16%);
  font: 15px PlusJakartaSans-Medium;
}

.date-time-picker::-webkit-calendar-picker-indicator {
  display: none;
}

/* A multiline field grows with its text on phones. */
textarea {
  field-sizing: content;
}
