@font-face {
  font-family: Barlow-Medium;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: BarlowSemiCondensed-Bold;
  src: url('../assets/fonts/BarlowSemiCondensed-Bold.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #2b3038;
  color: #f4f5f7;
  font:
    15px/1.4 Barlow-Medium,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#phone > p {
  margin: auto;
  padding: 24px;
  font-size: 18px;
}

/* The navigators hide a covered screen with display: none, and a FlashList with no height mounts every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
  width: 280px;
  max-height: 100%;
  overflow: auto;
}
#panel h2 {
  margin: 16px 0 6px;
  font: 20px BarlowSemiCondensed-Bold;
}
#panel label,
#panel p {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: 6px 0;
}
#panel :is(select, input, button) {
  box-sizing: border-box;
  width: 150px;
  padding: 6px;
  border: 0;
  border-radius: 6px;
  font: inherit;
}
#panel button {
  background: #ffd21f;
  cursor: pointer;
}

@media (min-width: 1000px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #050608;
  }
  #panel {
    display: block;
  }
}
