module.exports = {
  dependencies: {
    // notifee only runs the Android foreground service; the iOS app shows no notifications.
    "@notifee/react-native": { platforms: { ios: null } },
  },
};
