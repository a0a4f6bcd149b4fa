import { expoModule } from './expoModule';

/** What the system holds, by id. */
export const notifications = {
  pending: new Map(),
  categories: new Map(),
  channels: new Map(),
  /** The press that started the app. */
  launchResponse: null,
};

export function clearNotifications() {
  [notifications.pending, notifications.categories, notifications.channels].forEach((all) =>
    all.clear(),
  );
  notifications.launchResponse = null;
}

export const notificationModules = {
  ExpoNotificationsEmitter: expoModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: () => notifications.launchResponse,
    clearLastNotificationResponse: () => void (notifications.launchResponse = null),
  }),
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void notifications.pending.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (id) => void notifications.pending.delete(id),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) =>
      void notifications.categories.set(id, actions),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) =>
      void notifications.channels.set(id, channel),
    getNotificationChannelAsync: async (id) => notifications.channels.get(id),
    deleteNotificationChannelAsync: async (id) => void notifications.channels.delete(id),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: true }),
    requestPermissionsAsync: async () => ({ granted: true }),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [],
    dismissNotificationAsync: async () => {},
  },
  ExpoNotificationsHandlerModule: expoModule('ExpoNotificationsHandlerModule', {}),
  ExpoPushTokenManager: expoModule('ExpoPushTokenManager', {}),
  ExpoBadgeModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
