module.exports = {
  dependencies: {
    // Its ML Kit dependency has no arm64 simulator build. BarcodeScanner.ios.tsx does not use it.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
