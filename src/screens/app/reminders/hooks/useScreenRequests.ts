import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCloseSheets } from '@/components/overlays/overlayStore';
import { describeLogged } from '@/lib/items/itemText';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { getItem } from '@/services/items/item.service';
import { getLog } from '@/services/logs/logging.service';
import { useApp, useStatus } from '@/stores/useApp';
import type { ScreenRequest } from '@/types/reminder.types';

/** Carries out what a press on an alert asked for, once the app has started and is unlocked. */
export function useScreenRequests(): void {
  const app = useApp();
  const navigation = useNavigation();
  const closeSheets = useCloseSheets();
  const openSheet = useOpenSheet();
  const attempt = useAttempt();
  const announce = useAnnounceLogs();
  const goToToday = useGoToToday();
  const openItem = useOpenItem();
  const { tap } = useItemActions();
  const waiting = useStatus('screenRequest');
  const isUnlocked = useStatus('coveredSince') === null;

  function carryOut(request: ScreenRequest) {
    switch (request.kind) {
      case 'openToday':
        return goToToday();
      case 'openItem':
        return openItem(getItem(app, request.id));
      case 'tapItem':
        return tap(getItem(app, request.id));
      case 'pickFromGroup':
        return openSheet('GroupLog', { reminderId: request.id });
      case 'openJourney':
        return navigation.navigate('Journey', { journeyId: request.id });
      case 'announceLog': {
        const log = getLog(app, request.id);
        return announce([log], describeLogged(getItem(app, log.itemId), log));
      }
    }
  }

  const onRequest = useEffectEvent(async (request: ScreenRequest) => {
    app.status.setState({ screenRequest: null });
    if (await closeSheets()) await attempt(() => carryOut(request));
  });
  useEffect(() => {
    if (waiting && isUnlocked) onRequest(waiting);
  }, [waiting, isUnlocked]);
}
