@font-face {
  font-family: RoundedMplus1c-Medium;
  src: url('../../assets/fonts/RoundedMplus1c-Medium.ttf');
}

@font-face {
  font-family: RoundedMplus1c-Bold;
  src: url('../../assets/fonts/RoundedMplus1c-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#ece7ee, #0d0b12);
}

/* A phone-wide column. The transform confines the fixed-position modals to it. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/*
 * A phone keeps the layout of an inactive screen. Without it, a list measures
 * its rows as 0 points high and mounts all of them.
 */
#root [style*='display: none'] {
  display: flex !important;
}

/* Unlike a covered native view, a covered element can still be focused. */
#root [style*='display: none'],
#root [style*='display: none'] * {
  visibility: hidden !important;
}

@media (prefers-reduced-motion) {
  #root [aria-hidden='true'][style*='visibility: visible'] {
    visibility: hidden !important;
  }
}

/* A phone shows neither scrollbars nor an outline around the focused input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Stands in for a system notification. */
.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1;
  padding: 18px 16px;
  border: 0;
  border-radius: 18px;
  background: light-dark(#f2f2f7, #3a3a3c);
  box-shadow: 0 4px 20px rgb(0 0 0 / 25%);
  font: 600 15px system-ui;
  text-align: start;
  cursor: pointer;
}
