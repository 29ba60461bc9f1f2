/** The content of each local notification that was shown. */
export const shownNotifications = [];

export const scheduleNotificationAsync = async ({ content }) =>
  String(shownNotifications.push(content));
