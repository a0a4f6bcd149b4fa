export const WIDGET_ENTRY = {
  from: 1000,
  count: 4,
  countLabel: 'logs on Mon',
  latest: [{ name: 'Coffee', at: 900, when: '11:00' }],
  sleep: { wokeAt: 500, awakeSince: 'Awake since 06:30', slept: 'Slept 7h 30m' },
  buttons: [{ itemId: 'coffee', name: 'Coffee' }],
  buttonsLog: true,
};
