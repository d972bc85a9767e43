import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';

import {reportError} from './crashReports';

const ASKED_KEY = 'virtual-buzzer.askedToNotify';

let launchChecked = false;

const canOpenSystemSettings = true;

const openSystemSettings = () =>
  Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();

/** @returns {Promise<'granted'|'denied'|'undetermined'>} */
const getNotificationPermission = async () => {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android also says "denied" when it has never asked.
  const neverAsked =
    Platform.OS === 'android' && !(await AsyncStorage.getItem(ASKED_KEY));
  return neverAsked ? 'undetermined' : 'denied';
};

const requestNotificationPermission = async () => {
  await notifee.requestPermission();
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return getNotificationPermission();
};

const showNotification = async ({id, unitId, title, body}, {channelName}) => {
  const channelId = await notifee.createChannel({
    id: 'entries',
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // notifee reads both as HTML on Android, and they hold names that people typed.
  const asText = (text) =>
    Platform.OS === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text;
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    data: unitId ? {unitId} : {},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
};

/**
 * @param {(data: {unitId?: string}) => void} handler
 * @returns {() => void} stops listening
 */
const onNotificationPress = (handler) => {
  let listening = true;
  const onEvent = async ({type, detail}) => {
    if (listening && type === EventType.PRESS) {
      handler(detail.notification.data ?? {});
    }
  };
  notifee.onBackgroundEvent(onEvent);
  const stopForegroundEvents = notifee.onForegroundEvent(onEvent);
  // iOS reports the tap that started the app as an event. Android has to be asked.
  if (Platform.OS === 'android' && !launchChecked) {
    launchChecked = true;
    notifee
      .getInitialNotification()
      .then(
        (detail) => detail && onEvent({type: EventType.PRESS, detail}),
        reportError,
      );
  }
  return () => {
    listening = false;
    stopForegroundEvents();
  };
};

const clearNotifications = () => notifee.cancelDisplayedNotifications();

export {
  canOpenSystemSettings,
  openSystemSettings,
  getNotificationPermission,
  requestNotificationPermission,
  showNotification,
  onNotificationPress,
  clearNotifications,
};
