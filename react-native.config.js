module.exports = {
  dependencies: {
    // Google Play refuses the broad photo permission it needs; Android uses the system picker.
    '@react-native-camera-roll/camera-roll': { platforms: { android: null } },
    // It cannot tell a share from a cancel there; Android uses ShareChooserModule.kt.
    'react-native-share': { platforms: { android: null } },
  },
};
