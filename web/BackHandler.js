// react-native-web's own logs an error each time a dialog listens for Android's Back button.
const BackHandler = {addEventListener: () => ({remove: () => {}})};

export default BackHandler;
