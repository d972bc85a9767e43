import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useConfig} from '../api/config';
import {serverAddress} from '../native/serverAddress';
import Notice from './Notice';

const openPracticePage = (phoneNumber) =>
  Linking.openURL(
    `${serverAddress}/practice${phoneNumber ? `?number=${encodeURIComponent(phoneNumber)}` : ''}`,
  );

/** Says when calls or payments are not real. With `phoneNumber`, the practice callbox opens ready to dial it. */
const PracticeNotice = ({phoneNumber}) => {
  const {t} = useTranslation();
  const {practice, localBilling} = useConfig();
  const sentences = [
    practice && t('common.practice.network'),
    localBilling && t('common.practice.store'),
  ].filter(Boolean);

  return (
    sentences.length > 0 && (
      <Notice
        icon="flask-outline"
        title={t('common.practice.title')}
        text={sentences.join(' ')}
        action={
          practice && {
            role: 'link',
            icon: 'open-in-new',
            label: t('common.practice.open'),
            onPress: () => openPracticePage(phoneNumber),
          }
        }
      />
    )
  );
};

export {openPracticePage};
export default PracticeNotice;
