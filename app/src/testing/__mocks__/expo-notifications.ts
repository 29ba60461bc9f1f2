/** The content of each local notification that was shown. */
export const shownNotifications = [];
/** For tests: the permission as it stands, and what the user will answer if they are asked. */
export const notificationPermission = { status: 'undetermined', answer: 'granted' };

const tapListeners = new Set();

/** For tests: taps a notification that was shown. */
export const tapNotification = (content) =>
  tapListeners.forEach((listener) => listener({ notification: { request: { content } } }));

export const AndroidImportance = { DEFAULT: 5 };

export const scheduleNotificationAsync = async ({ content }) =>
  String(shownNotifications.push(content));
export const dismissAllNotificationsAsync = async () => void shownNotifications.splice(0);

export async function getPermissionsAsync() {
  const { status } = notificationPermission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermissionsAsync() {
  if (notificationPermission.status === 'undetermined') {
    notificationPermission.status = notificationPermission.answer;
  }
  return getPermissionsAsync();
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => undefined;
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
