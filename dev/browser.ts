import '../global.css';
import './browserQuirks';
import { clear } from 'idb-keyval';
import { writesDayFirst } from '@/device/dateOrder';
import { createPictures } from '@/device/pictures';
import { startApp } from '@/start';
import type { Device } from '@/types/device.types';
import { createFakeLocator } from '../test/fakes/locator';
import { createFakeNetwork } from '../test/fakes/network';
import { createFakeSleep } from '../test/fakes/sleep';
import { createFakeWidgets } from '../test/fakes/widgets';
import { lastNights } from './sample/habits';
import { loadSample } from './sample/load';
import { fakeAddressSearch } from './standIns/addressSearch';
import { openBrowserBackupFolder } from './standIns/backupFolder';
import { createDevBilling } from './standIns/billing';
import { openBrowserDatabases } from './standIns/database';
import { BrowserDatePicker } from './standIns/DatePicker';
import { openBrowserFiles } from './standIns/files';
import { createBrowserScheduler } from './standIns/scheduler';
import { BrowserWebPage } from './standIns/WebPage';

async function startPreview() {
  const options = new URLSearchParams(location.search);
  if (options.has('sample')) {
    localStorage.clear();
    await clear();
  }

  const platform = options.get('phone') === 'ios' ? 'ios' : 'android';
  const files = await openBrowserFiles();
  const { hour12 } = Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const network = createFakeNetwork();
  window.ononline = window.onoffline = () => network.setOnline(navigator.onLine);

  const device: Device = {
    platform,
    ...(await openBrowserDatabases()),
    preferences: localStorage,
    now: () => Date.now(),
    giveWay: () => new Promise((resolve) => setTimeout(resolve)),
    newId: () => crypto.randomUUID(),
    calendarStyle: () => ({ uses24h: !hour12, firstWeekday: hour12 ? 0 : 1 }),
    isDayFirst: writesDayFirst(navigator.language),
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    restart: async () => location.reload(),
    haptic: () => {},
    scheduler: createBrowserScheduler(options.get('notifications') === 'denied'),
    lock: {
      isSetUp: async () => true,
      verify: async () => window.confirm('Unlock Awhile'),
      hideInSwitcher: async () => {},
    },
    billing: createDevBilling(localStorage),
    files,
    backupFolder: await openBrowserBackupFolder(files, platform),
    pictures: createPictures({ deleteFile: URL.revokeObjectURL, deleteLeftovers: () => {} }),
    openLink: async (url) => void window.open(url),
    openAppSettings: async () => {},
    locator: createFakeLocator(),
    addressSearch: fakeAddressSearch,
    network,
    sleep: createFakeSleep(lastNights(Date.now())),
    widgets: createFakeWidgets(),
    onBackgroundRun: () => {},
    DatePicker: BrowserDatePicker,
    WebPage: BrowserWebPage,
  };

  if (options.has('sample')) await loadSample(device, options);
  startApp(device);
}

void startPreview();
