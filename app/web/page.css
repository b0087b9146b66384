@import '@fontsource/noto-sans-arabic/400.css';
@import '@fontsource/noto-sans-arabic/700.css';

@font-face {
  font-family: MaterialIcons-Regular;
  font-display: block;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #121212;
  }
}
