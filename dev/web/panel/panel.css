#panel {
  display: none;
}

@media (min-width: 820px) {
  :root {
    color-scheme: light dark;
  }
  body {
    background: light-dark(#eceef1, #1b1c20);
  }
  body > div,
  #panel {
    position: fixed;
    inset: 0 auto;
    height: min(844px, 100vh - 48px);
    margin-block: auto;
  }
  body > div {
    left: calc(50% - 385px);
    width: 390px;
    border-radius: 28px;
  }
  #phone {
    box-shadow: 0 0 0 8px light-dark(#10182b, #3a3b41);
  }
  #panel {
    display: block;
    left: calc(50% + 45px);
    width: 340px;
    overflow-y: auto;
    font: 13px/18px Inter-Regular;
  }
}

#panel {
  h2 {
    margin: 20px 0 8px;
    font: 15px/20px Inter-SemiBold;
  }
  p,
  small {
    margin: 0 0 8px;
    font: inherit;
    color: light-dark(#585d6b, #b8b8b8);
  }
  a {
    color: light-dark(#c01552, #ff7fa8);
  }
  ul {
    margin: 0;
    padding: 0;
  }
  li,
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    margin-bottom: 4px;
    padding: 7px 12px;
    border-radius: 10px;
    background: light-dark(#fff, #2a2b30);
  }
  small {
    display: block;
    margin: 0;
    user-select: all;
  }
  code {
    font: 17px Inter-Bold;
    letter-spacing: 2px;
    user-select: all;
  }
  menu {
    display: flex;
    gap: 4px;
    margin: 0 0 8px;
    padding: 0;
    button {
      flex: 1;
      padding: 7px;
      border: 0;
      border-radius: 10px;
      background: #db2061;
      color: #fff;
      font: inherit;
      cursor: pointer;
    }
  }
  select,
  input {
    accent-color: #db2061;
    font: inherit;
  }
  input[type='tel'] {
    flex: 1;
    padding: 4px 0;
    border: 0;
    background: none;
  }
}
