#system {
  z-index: 10000;
  box-sizing: border-box;
  padding: 8px;
  color-scheme: light dark;
  color: CanvasText;
  font: 13px/18px Inter-Regular;
  pointer-events: none;

  > * {
    pointer-events: auto;
  }
  .alert {
    box-shadow: 0 4px 16px #0004;
  }
}

.alert,
.question {
  position: relative;
  display: flex;
  border-radius: 16px;
  background: light-dark(#fff, #2a2b30);

  button {
    min-width: 44px;
    min-height: 44px;
    border: 0;
    background: none;
    font: inherit;
    cursor: pointer;
  }
  b {
    font: 14px/20px Inter-SemiBold;
  }
}

.alert {
  margin-bottom: 4px;

  > :first-child {
    display: grid;
    flex: 1;
    padding: 10px 0 10px 14px;
    text-align: left;
  }
  > * > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.question {
  flex-direction: column;
  width: 240px;
  margin: auto;
  padding: 20px 20px 8px;
  box-shadow: 0 0 0 100vmax #0008;
  text-align: center;

  label {
    display: grid;
    margin-top: 8px;
    text-align: left;
  }
}

.cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: Canvas;
}

.microphone {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: #34c759;
  outline: 1px solid #fff;
}
