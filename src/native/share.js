import Share from 'react-native-share';

/** @returns {Promise<'shared'|'dismissed'>} */
const shareLink = async ({title, message, url}) => {
  const {success} = await Share.open({
    title,
    subject: title,
    message,
    url,
    failOnCancel: false,
  });
  return success ? 'shared' : 'dismissed';
};

export {shareLink};
