html {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  overflow: auto;
  color-scheme: light dark;
  background: light-dark(#d9dce3, #252a35);
}

/* Modals are fixed children of the body. The transform makes them fill it instead of the window. */
body {
  width: 100%;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  transform: translateZ(0);
  background: light-dark(#f6f4ef, #0c1424);
}

/* A phone's scroll bars take no room. */
body * {
  scrollbar-width: none;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

@media (min-width: 600px) {
  html {
    gap: 40px;
    padding: 24px;
  }

  body {
    box-sizing: border-box;
    width: 390px;
    height: clamp(600px, 100dvh - 48px, 844px);
    padding: 16px 0 8px;
    border-radius: 32px;
    box-shadow: 0 0 0 8px #060a12;
  }
}
