const pressHandlers = new Set();
const shown = new Map();

// No browser lets a page open its site settings.
const canOpenSystemSettings = false;
const openSystemSettings = undefined;

/** @returns {Promise<'granted'|'denied'|'undetermined'|'unsupported'>} */
const getNotificationPermission = async () => {
  const permission = window.Notification?.permission ?? 'unsupported';
  return permission === 'default' ? 'undetermined' : permission;
};

const requestNotificationPermission = async () => {
  await window.Notification?.requestPermission();
  return getNotificationPermission();
};

const showFromPage = ({id, unitId, title}, options) => {
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
    pressHandlers.forEach((handler) => handler({unitId}));
  };
  shown.set(id, notification);
};

const showNotification = async (message) => {
  if ((await getNotificationPermission()) !== 'granted') {
    return;
  }
  const options = {
    body: message.body,
    tag: message.id,
    icon: '/app/icon-192.png',
  };
  try {
    showFromPage(message, options);
  } catch {
    // Browsers on phones show notifications only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    await worker?.showNotification(message.title, options);
  }
};

const onNotificationPress = (handler) => {
  pressHandlers.add(handler);
  return () => pressHandlers.delete(handler);
};

const clearNotifications = async () => {
  const worker = await navigator.serviceWorker?.getRegistration();
  const shownByWorker = (await worker?.getNotifications?.()) ?? [];
  [...shown.values(), ...shownByWorker].forEach((one) => one.close());
  shown.clear();
};

export {
  canOpenSystemSettings,
  openSystemSettings,
  getNotificationPermission,
  requestNotificationPermission,
  showNotification,
  onNotificationPress,
  clearNotifications,
};
