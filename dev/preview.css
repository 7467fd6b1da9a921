@font-face {
  font-family: 'Lato-Regular';
  src: url('../assets/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: 'Lato-Bold';
  src: url('../assets/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: 'Lato-Black';
  src: url('../assets/fonts/Lato-Black.ttf');
}
@font-face {
  font-family: 'NotoSansArabic-Regular';
  src: url('../assets/fonts/NotoSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'NotoSansArabic-Bold';
  src: url('../assets/fonts/NotoSansArabic-Bold.ttf');
}
@font-face {
  font-family: 'NotoSansArabic-Black';
  src: url('../assets/fonts/NotoSansArabic-Black.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #e8e6e1;
}

/* The transform makes the body the containing block of sheets, which keeps them at phone width. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translate(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

input[type='date'] {
  padding: 14px;
  border: 1px solid #dadada;
  border-radius: 12px;
  font: 16px 'Lato-Regular';
}

.pdf-frame {
  flex: 1;
  border: 0;
}
