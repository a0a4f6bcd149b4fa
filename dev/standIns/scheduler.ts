import { ALERT_BUTTONS, BUTTON_LABELS } from '@/lib/reminders/alertButtons';
import type { AlertResponse, ReminderScheduler } from '@/types/scheduler.types';
import { createFakeScheduler, type FakeAlert } from '../../test/fakes/scheduler';

/** The fake scheduler on the real clock, with its tray drawn over the page. */
export function createBrowserScheduler(isDenied: boolean): ReminderScheduler {
  const scheduler = createFakeScheduler({ now: () => Date.now(), set: () => {} });
  scheduler.permission = isDenied ? 'notifications' : 'granted';
  scheduler.openSettings = async () => void (scheduler.permission = 'granted');

  function draw(alert: FakeAlert): HTMLElement {
    const button = (textContent: string, action: AlertResponse['action']) =>
      Object.assign(document.createElement('button'), {
        textContent,
        onclick: () => scheduler.press(alert, action),
      });
    const card = document.createElement('aside');
    card.append(
      button(`${alert.title}\n${alert.body}`, 'open'),
      ...ALERT_BUTTONS[alert.actions].map((action) => button(BUTTON_LABELS[action], action)),
    );
    return card;
  }

  let drawnIds = '';
  setInterval(() => {
    scheduler.advance(0);
    const ids = [...scheduler.tray.keys()].join();
    if (ids === drawnIds) return;
    drawnIds = ids;
    document.getElementById('tray')?.replaceChildren(...[...scheduler.tray.values()].map(draw));
  }, 250);

  return scheduler;
}
