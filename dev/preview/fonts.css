/* The family names are the PostScript names that iOS uses. */
@font-face {
  font-family: "Outfit-Regular";
  src: url("../../assets/fonts/Outfit-Regular.ttf");
  font-weight: 100 900;
}

@font-face {
  font-family: "Outfit-Medium";
  src: url("../../assets/fonts/Outfit-Medium.ttf");
  font-weight: 100 900;
}

@font-face {
  font-family: "Outfit-SemiBold";
  src: url("../../assets/fonts/Outfit-SemiBold.ttf");
  font-weight: 100 900;
}

@font-face {
  font-family: "MaterialDesignIcons";
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}
