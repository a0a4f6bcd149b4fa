import { openSettings as openAppSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import type { FireAt, ReminderScheduler, Urgency } from '@/types/scheduler.types';
import { listenForResponses, registerButtons, shownAt } from './notificationButtons';

/** Android fixes a channel's sound and vibration when it is made, so a change needs a new id. */
const CHANNEL_IDS: Record<Urgency, string> = { normal: 'reminders.2', important: 'important.1' };
const RETIRED_CHANNEL_ID = 'reminders';

export function createNotificationScheduler(): ReminderScheduler {
  // Without a handler, an alert that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Only a success is remembered, so the next call tries again after a failure.
  let isRegistered = false;
  async function register() {
    if (isRegistered) return;
    await Promise.all([createChannels(), registerButtons()]);
    isRegistered = true;
  }

  const permissionState: ReminderScheduler['permissionState'] = async () => {
    await register();
    const { granted, ios } = await Notifications.getPermissionsAsync();
    const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
    if (!granted && !isProvisional) return 'notifications';
    if (Platform.OS === 'ios') return 'granted';

    for (const id of Object.values(CHANNEL_IDS)) {
      const channel = await Notifications.getNotificationChannelAsync(id);
      if (channel?.importance === Notifications.AndroidImportance.NONE) return 'channel';
    }
    return (await canScheduleExactAlarms()) ? 'granted' : 'exactAlarms';
  };

  return {
    permissionState,
    async schedule(id, fireAt, { title, body }, actions, urgency = 'normal') {
      await register();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: urgency === 'important' ? 'timeSensitive' : 'active',
          ...(actions !== 'none' && { categoryIdentifier: actions }),
        },
        trigger: triggerFor(fireAt, CHANNEL_IDS[urgency]),
      }).catch(async (error: unknown) => {
        // iOS may refuse requests while notifications are off. That is a block, not a failure.
        if ((await permissionState()) !== 'notifications') throw error;
      });
      return (await permissionState()) === 'granted' ? 'scheduled' : 'blocked';
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    async listShown() {
      const shown = await Notifications.getPresentedNotificationsAsync();
      return shown.map((alert) => ({ id: alert.request.identifier, shownAt: shownAt(alert) }));
    },
    dismiss: Notifications.dismissNotificationAsync,
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await register();
      await Notifications.requestPermissionsAsync();
    },
    openSettings: (block) =>
      Platform.OS === 'ios'
        ? openAppSettings()
        : openSettings(block === 'exactAlarms' ? 'alarms' : 'notifications'),
    onResponse: listenForResponses,
  };
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const noticeable = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.normal, {
    name: 'Reminders',
    ...noticeable,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.important, {
    name: 'Important reminders',
    ...noticeable,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  await Notifications.deleteNotificationChannelAsync(RETIRED_CHANNEL_ID);
}

function triggerFor(fireAt: FireAt, channelId: string): Notifications.NotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return typeof fireAt === 'number'
    ? { type: DATE, channelId, date: fireAt }
    : { type: DAILY, channelId, ...fireAt };
}
