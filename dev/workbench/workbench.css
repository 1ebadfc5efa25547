.workbench {
  background: #25262b;
  color: white;
  display: flex;
  flex: 1;
  font: 14px Nunito-Bold;
}
.stage {
  flex: 1;
  position: relative;
}
.device {
  background: black;
  border-radius: 36px;
  box-shadow: 0 0 0 2px #43454d;
  left: 50%;
  padding: 18px 8px 12px;
  position: absolute;
  top: 50%;
  translate: -50% -50%;
}
.device iframe {
  border: 0;
  display: block;
}

aside {
  background: #15161b;
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
  padding: 16px 20px;
  width: clamp(384px, 30vw, 640px);
}
aside section {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
aside header {
  align-items: center;
  display: flex;
  justify-content: space-between;
}
aside h2 {
  color: #a3a5ad;
  font: 12px Nunito-ExtraBold;
  letter-spacing: 1px;
  margin: 0;
  text-transform: uppercase;
}
aside p {
  color: #a3a5ad;
  margin: 0;
}
aside button {
  background: #26282f;
  border: 0;
  border-radius: 10px;
  color: inherit;
  font: inherit;
  padding: 7px 14px;
}
aside button:enabled {
  cursor: pointer;
}
aside button[aria-pressed='true'] {
  background: #c91d24;
}
.buttons {
  display: grid;
  gap: 8px;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
}

.display {
  aspect-ratio: 16 / 9;
  background: black;
  box-shadow: 0 0 0 2px #43454d;
  display: grid;
  place-items: center;
  position: relative;
}
.display > div {
  display: flex;
  inset: 0;
  position: absolute;
}

.watch-row {
  display: flex;
  gap: 16px;
}
.watch-notes {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
}
.watch {
  background: black;
  border-radius: 40px;
  box-shadow: 0 0 0 2px #43454d;
  display: flex;
  flex-direction: column;
  gap: 4px;
  height: 230px;
  padding: 10px 10px 14px;
  width: 188px;
}
.watch.haptic {
  box-shadow: 0 0 0 5px #ffbe2f;
}
.watch > p {
  margin: auto;
}
.watch time {
  font: 58px / 1 Nunito-Black;
}
.watch-status {
  align-items: center;
  display: flex;
  gap: 8px;
  height: 22px;
  padding: 0 12px;
}
.watch-status button {
  background: none;
  padding: 0;
}
.not-synced {
  color: #a3a5ad;
  font-size: 13px;
}
.not-synced::before {
  color: #ffbe2f;
  content: '● ';
}
aside .watch-lane {
  align-items: center;
  background: color-mix(in srgb, currentColor 14%, black);
  border-radius: 18px;
  display: grid;
  flex: 1;
  gap: 0 6px;
  grid-template: auto 1fr / 1fr auto;
  padding: 4px 12px;
}
.watch-lane span {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.watch-lane span + span {
  color: white;
}
.watch-lane > :last-child {
  grid-column: span 2;
}
.watch-controls {
  display: grid;
  gap: 4px;
  grid-template-columns: 1fr 1fr;
}
.watch-controls button {
  border-radius: 16px;
}
.watch-controls button:disabled {
  opacity: 0.35;
}
.watch-controls button:nth-child(5) {
  grid-column: span 2;
}
.crown-field {
  align-items: center;
  background: #15161b;
  border: 2px solid #2bdb55;
  border-radius: 18px;
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-evenly;
}
.crown-field span {
  color: #a3a5ad;
  font-size: 13px;
}
.watch-controls .play:enabled {
  background: #2bdb55;
  color: black;
}
.watch-controls .pause:enabled {
  background: #ffbe2f;
  color: black;
}
