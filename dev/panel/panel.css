.workbench {
  color-scheme: light dark;
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding: 0 24px;
  background: light-dark(#e9ebf1, #0b0c12);
  color: light-dark(#1a1c2e, #f1f5f9);
  font-size: 13px;

  & * {
    box-sizing: border-box;
  }
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 40px);
  overflow: hidden;
  border-radius: 48px;
  box-shadow:
    0 0 0 9px #05060a,
    0 0 0 10px #4a4f63;

  & iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.phone-island,
.phone-home-bar {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.phone-island {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #05060a;
}

.phone-home-bar {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8a90a3;
}

.phone-cover {
  position: absolute;
  inset: 0;
  border: 0;
  background: #000a;
  color: #fff;
  font: inherit;
  font-size: 16px;
  cursor: pointer;

  &[data-opaque='true'] {
    background: #12141f;
  }
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  align-content: start;
  column-gap: 12px;
  flex: 0 1 760px;
  padding: 20px 0;
  overflow-y: auto;

  & section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    margin-bottom: 10px;
    padding: 12px 14px;
    border-radius: 14px;
    background: light-dark(#fff, #181a26);
  }

  & :is(h2, h3, p, time) {
    margin: 0;
    color: light-dark(#5b6478, #94a3b8);
    font-size: 12px;
  }

  & h2 {
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  & :is(button, select, input, .notification) {
    padding: 4px 9px;
    border: 1px solid light-dark(#dde1e8, #303750);
    border-radius: 8px;
    background: light-dark(#f5f7fa, #222742);
    color: inherit;
    font: inherit;
  }

  & button {
    cursor: pointer;

    &:hover {
      border-color: #7c3aed;
    }
  }

  & ul {
    display: grid;
    gap: 6px;
    margin: 0;
    padding: 0;
    list-style: none;
  }

  & .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 2px;
  }

  & .notification {
    display: grid;
    gap: 2px;
    width: 100%;
    padding: 8px 10px;
    text-align: left;
  }
}
