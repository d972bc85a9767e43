import {Linking} from 'react-native';

// RFC 6068: line breaks are CRLF, and the address keeps its "@".
const mailtoUrl = ({to = '', subject, body}) =>
  `mailto:${encodeURIComponent(to).replaceAll('%40', '@')}` +
  `?subject=${encodeURIComponent(subject)}` +
  `&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`;

/** @returns {Promise<boolean>} false when no mail app opened */
const composeMail = async (mail) => {
  try {
    // The target is for the web, where a new tab would be left empty.
    await Linking.openURL(mailtoUrl(mail), '_self');
    return true;
  } catch {
    return false;
  }
};

export {composeMail};
