import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { ALERT_BUTTONS, BUTTON_LABELS } from '@/lib/reminders/alertButtons';
import type { AlertButton, AlertResponse } from '@/types/scheduler.types';

const RESPONSE_TASK = 'awhile.notificationResponse';

export async function registerButtons(): Promise<void> {
  for (const [category, buttons] of Object.entries(ALERT_BUTTONS)) {
    if (buttons.length === 0) continue;
    await Notifications.setNotificationCategoryAsync(
      category,
      buttons.map((button) => ({
        identifier: button,
        buttonTitle: BUTTON_LABELS[button],
        // iOS may never hand a press to an app that is shut, so there every button opens it.
        options: {
          opensAppToForeground:
            Platform.OS === 'ios' ||
            button === 'logRest' ||
            (category === 'log' && button === 'log'),
        },
      })),
    );
  }
}

/** iOS reports the time in seconds, and Android in milliseconds. */
export function shownAt(notification: Notifications.Notification): number {
  return Math.round(Platform.OS === 'ios' ? notification.date * 1000 : notification.date);
}

/** A press comes by the listener, as the response that launched the app, or to Android's task. */
export function listenForResponses(handle: (response: AlertResponse) => Promise<void>): void {
  async function deliver({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    await handle({
      alertId: notification.request.identifier,
      shownAt: shownAt(notification),
      action: actionIdentifier in BUTTON_LABELS ? (actionIdentifier as AlertButton) : 'open',
    });
    Notifications.clearLastNotificationResponse();
  }

  Notifications.addNotificationResponseReceivedListener(deliver);

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void deliver(launchResponse);

  if (Platform.OS === 'android') {
    defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await deliver(data);
    });
    void Notifications.registerTaskAsync(RESPONSE_TASK);
  }
}
