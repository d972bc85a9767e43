import Clipboard from '@react-native-clipboard/clipboard';

const copyText = async (text) => Clipboard.setString(text);

export {copyText};
