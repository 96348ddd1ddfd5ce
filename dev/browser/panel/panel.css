body {
  margin: 0;
  background: #e3e7ea;
  color: #4c555c;
  font:
    13px/1.4 NotoSans-Regular,
    NotoSansArabic-Regular;
}
h1,
h2,
p {
  margin: 0;
}
h1,
h2,
b {
  color: #111;
  font: inherit;
  font-family: NotoSans-Bold, NotoSansArabic-Bold;
}
button {
  padding: 5px 11px;
  border: 1px solid #cfd5da;
  border-radius: 16px;
  background: #fff;
  color: #111;
  font: inherit;
  cursor: pointer;
  &:hover {
    border-color: #1f7a2e;
  }
  &[aria-pressed='true'] {
    border-color: #1f7a2e;
    background: #dff3e0;
  }
}

main {
  box-sizing: border-box;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-content: center;
  gap: 28px;
  min-height: 100vh;
  padding: 16px;
}

.frame,
aside {
  box-sizing: border-box;
  height: clamp(600px, 100vh - 32px, 844px);
}

.frame {
  padding: 22px 10px;
  border-radius: 40px;
  background: #1a1c1e;
  box-shadow:
    inset 0 0 0 2px #45494d,
    0 16px 40px #0003;
  iframe {
    width: 390px;
    height: 100%;
    border: 0;
    border-radius: 18px;
    background: #000;
  }
}

aside {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 560px;
  overflow-y: auto;
}

header {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 8px;
  img {
    grid-row: span 2;
    width: 42px;
  }
  h1 {
    font-size: 18px;
  }
  .memory {
    color: #7d4a00;
  }
}

section {
  display: grid;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 10px;
  background: #fff;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 12px;
  button {
    flex: none;
  }
  summary {
    cursor: pointer;
  }
  pre {
    font: inherit;
    white-space: pre-wrap;
  }
  .code {
    font-size: 18px;
    letter-spacing: 1px;
  }
}

.people {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  button {
    display: grid;
    grid-template-columns: auto 1fr;
    column-gap: 9px;
    padding: 6px 8px;
    border-radius: 10px;
    text-align: start;
  }
  img {
    grid-row: span 2;
    width: 36px;
    height: 36px;
    border-radius: 50%;
    object-fit: cover;
    object-position: 50% 25%;
  }
}
small {
  color: #4c555c;
  font-size: 12px;
}

.choices {
  display: grid;
  grid-template-columns: 84px 1fr;
  align-items: baseline;
  div {
    display: flex;
    flex-wrap: wrap;
    gap: 5px;
  }
}
