import {Clipboard} from 'react-native';

const copyText = async (text) => {
  try {
    await navigator.clipboard.writeText(text);
  } catch (error) {
    // Plain HTTP has no navigator.clipboard, but the older way works there.
    if (!Clipboard.setString(text)) {
      throw error;
    }
  }
};

export {copyText};
