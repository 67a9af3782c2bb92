/** A Button's props for leaving any screen for the Search tab, with `text` in its box if given. */
export const searchByName = (navigation, text) => ({
  title: 'Search by name',
  onPress: () =>
    navigation.popTo('Tabs', {
      screen: 'Search',
      params: text === undefined ? undefined : { q: text },
    }),
});
