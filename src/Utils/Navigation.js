/** Ignores a call during the closing transition, such as a second tap. */
export const goBackIfFocused = navigation => {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
};
