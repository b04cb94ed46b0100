html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

#splash {
  position: fixed;
  inset: 0;
  padding: calc(50dvh + 72px) 24px 0;
  background: #212121 url('/icon.svg') center / 140px no-repeat;
  color: #fff;
  font-family: Poppins, sans-serif;
  text-align: center;
}

* {
  scrollbar-color: #8a8a8a80 transparent;
  scrollbar-width: thin;
}

/* The page list zooms its own content on a pinch. */
#page-list {
  touch-action: pan-x pan-y;
}

/* Rows below the touch target size leave height for the folders in a low window. */
@media (pointer: fine) and (min-width: 1101px) and (max-height: 700px) {
  #drawer button {
    min-height: 36px;
  }
}

/* Drawn behind the app, only for the browser to capture as a drag image. */
.drag-label {
  position: fixed;
  z-index: -1;
  max-width: 240px;
  padding: 8px 16px;
  overflow: hidden;
  border: 1px solid #8a8a8a;
  border-radius: 20px;
  background: #212121;
  color: #fff;
  font:
    14px Poppins,
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A modal's focus trap starts on the bottom sheet's backdrop, which accepts no style. */
[aria-modal] div[tabindex]:empty {
  outline: none;
}
