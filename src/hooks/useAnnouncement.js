import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader say `text` whenever it changes. On the web, an ARIA role does that. */
const useAnnouncement = (text) => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};

export default useAnnouncement;
