const loadSentry = async () => ({
  // Required here, so that a launch without a DSN never runs the SDK.
  Sentry: require('@sentry/react-native'),
  // The native SDKs send reports of their own, which scrubReport can't see.
  platformOptions: {enableNative: false, enableNativeNagger: false},
});

export {loadSentry};
