import {useTranslation} from 'react-i18next';

import Notice from '../../components/Notice';
import useNotificationPermission from './useNotificationPermission';

const PermissionBanner = () => {
  const {t} = useTranslation();
  const {status, turnOn} = useNotificationPermission();

  if (status === 'undetermined') {
    return (
      <Notice
        tone="brand"
        icon="bell-outline"
        text={t('notifications.ask.text')}
        action={{label: t('notifications.ask.action'), onPress: turnOn}}
      />
    );
  }
  return (
    status === 'denied' && (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.denied.title')}
        text={t(`notifications.denied.${turnOn ? 'text' : 'inBrowser'}`)}
        action={
          turnOn && {label: t('notifications.denied.action'), onPress: turnOn}
        }
      />
    )
  );
};

export default PermissionBanner;
