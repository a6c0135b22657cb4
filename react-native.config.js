module.exports = {
  dependencies: {
    // iOS offers Bluetooth Classic only to MFi accessories, and the module crashes without their protocol list.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
