/** Every screen's web address. On a phone the same paths follow `supplementprices://`. */
export const linking = {
  prefixes: ['supplementprices://'],
  config: {
    // A screen opened by its address still has Home behind it.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Guide: 'guide',
          Reminders: 'reminders',
          Settings: 'settings',
        },
      },
      PinEntry: 'pin',
      Category: 'category/:categoryId',
      Product: 'product/:productId',
      Scanner: 'scan',
      ReminderEditor: 'reminders/edit',
    },
  },
};
