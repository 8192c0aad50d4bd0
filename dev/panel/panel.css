body,
h1,
h2,
p {
  margin: 0;
}

.preview {
  --page: light-dark(#ece6dd, #08090a);
  --card: light-dark(#ffffff, #15171b);
  --surface: light-dark(#f7f4ef, #22262d);
  --text: light-dark(#1b1712, #f4f5f7);
  --muted: light-dark(#6d6153, #b3b9c4);
  --action: light-dark(#cf4520, #ff8b5e);

  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 36px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 24px;
  background: var(--page);
  color: var(--text);
  font: 13px / 1.4 PlusJakartaSans-Medium;
}

.phone {
  flex: none;
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 8px light-dark(#1b1712, #33373f),
    0 20px 48px rgb(0 0 0 / 25%);
  /* Composites the frame as one surface. Otherwise the status bar's blend mode makes Chromium paint past the corners. */
  filter: opacity(1);
}

.phone.small {
  border-radius: 12px;
}

.panel {
  flex: 1 1 320px;
  max-width: 720px;
}

h1 {
  color: var(--action);
  font: 24px PlusJakartaSans-ExtraBold;
}

h2 {
  font: 15px PlusJakartaSans-Bold;
}

p,
small {
  color: var(--muted);
  font: 12px / 1.4 PlusJakartaSans-Medium;
}

p[role='alert'] {
  color: var(--action);
}

strong {
  font-family: PlusJakartaSans-Bold;
}

.cards {
  columns: 320px;
  column-gap: 12px;
  margin-top: 14px;
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
.row input,
::file-selector-button {
  padding: 6px 11px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

button:enabled:hover {
  color: var(--action);
}

button:enabled[aria-pressed='true'] {
  background: var(--text);
  color: var(--card);
}

.row input {
  flex: 1;
  min-width: 0;
}

input[type='file'] {
  margin-top: 4px;
  color: var(--muted);
  font: inherit;
}

output {
  color: var(--action);
  font: 22px PlusJakartaSans-ExtraBold;
  letter-spacing: 2px;
  user-select: all;
}

.segments {
  display: flex;
  border-radius: 16px;
  background: var(--surface);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.list {
  display: grid;
  gap: 4px;
  max-height: 220px;
  overflow-y: auto;
}

.list button {
  display: grid;
  border-radius: 12px;
  text-align: left;
  overflow-wrap: anywhere;
}

.photos {
  display: flex;
  gap: 4px;
  overflow-x: auto;
}

.photos button {
  padding: 2px;
  border-radius: 12px;
}

.photos img {
  display: block;
  width: 52px;
  height: 52px;
  border-radius: 10px;
  object-fit: cover;
}
