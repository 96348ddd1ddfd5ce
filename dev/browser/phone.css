html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}
#app {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
#splash {
  position: fixed;
  inset: 0;
  background: #000 url('../../assets/mark.svg') center / 96px no-repeat;
}
.light {
  color-scheme: light;
}
.dark {
  color-scheme: dark;
}

.camera {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  &.front {
    scale: -1 1;
  }
}

.map {
  --line: light-dark(#dde3e8, #1f252b);
  position: absolute;
  inset: 0;
  overflow: hidden;
  background:
    linear-gradient(var(--line) 1px, transparent 0) center / 32px 32px,
    linear-gradient(90deg, var(--line) 1px, transparent 0) center / 32px 32px,
    light-dark(#eef1f4, #151a1f);
  font:
    12px NotoSans-Medium,
    NotoSansArabic-Medium;
  .site circle {
    fill: #62c26826;
    stroke: light-dark(#1f7a2e, #62c268);
  }
  .site text {
    fill: light-dark(#4a535b, #a5adb5);
    font-size: 11px;
    text-anchor: middle;
  }
  .pin circle {
    stroke: light-dark(#fff, #000);
    stroke-width: 2;
  }
  button {
    position: absolute;
    translate: -50% -50%;
    padding: 0;
    overflow: hidden;
    text-overflow: ellipsis;
    border: 0;
    border-radius: 12px;
    color: #000;
    font: inherit;
    white-space: nowrap;
    cursor: pointer;
  }
}

.map,
.system,
.banner {
  text-size-adjust: 100%;
}

.system,
.banner {
  box-sizing: border-box;
  border: 0;
  border-radius: 16px;
  background: light-dark(#f2f2f7, #2c2c2e);
  color: light-dark(#111, #fff);
  box-shadow: 0 6px 24px #0006;
  font:
    14px/1.4 NotoSans-Regular,
    NotoSansArabic-Regular;
  h2,
  b,
  footer {
    font:
      15px/1.4 NotoSans-Medium,
      NotoSansArabic-Medium;
  }
  button,
  a {
    padding: 12px 14px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }
}

.system {
  width: calc(100% - 24px);
  max-width: none;
  padding: 16px 16px 4px;
  &::backdrop {
    background: #0009;
  }
  h2 {
    margin: 0 0 12px;
  }
  input {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    border: 0;
    border-radius: 10px;
    font: inherit;
    font-size: 18px;
  }
  object {
    width: 100%;
    height: 70vh;
  }
  pre {
    max-height: 50vh;
    overflow: auto;
    font-size: 11px;
  }
  footer {
    display: flex;
    justify-content: end;
    margin-top: 4px;
    color: light-dark(#0a5fd0, #7db8ff);
  }
}

.banner:not([hidden]) {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: flex;
  [data-notice] {
    flex: 1;
    text-align: start;
  }
  b {
    display: block;
  }
}
