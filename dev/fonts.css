/* Phones address a bundled font by its PostScript name, so each weight is its own family. */
@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../assets/fonts/PlusJakartaSans-ExtraBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
