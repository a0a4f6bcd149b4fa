import { type ComponentType, type PropsWithChildren, useState } from 'react';
import { SheetHost } from '@/components/overlays/SheetHost';
import { SheetModal } from '@/components/overlays/SheetModal';
import { FinishedSheet } from '@/screens/app/books/components/Finished.sheet';
import { PageSheet } from '@/screens/app/books/components/Page.sheet';
import { MixSheet } from '@/screens/app/lists/components/Mix.sheet';
import { PickSheet } from '@/screens/app/lists/components/Pick.sheet';
import { AskSheet } from '@/screens/app/logs/components/Ask.sheet';
import { MoveSheet } from '@/screens/app/logs/components/Move.sheet';
import { WhereSheet } from '@/screens/app/places/components/Where.sheet';
import { PaywallSheet } from '@/screens/app/pro/components/Paywall.sheet';
import { GroupLogSheet } from '@/screens/app/reminders/components/GroupLog.sheet';
import { LaterSheet } from '@/screens/app/reminders/components/Later.sheet';
import { ReminderSheet } from '@/screens/app/reminders/components/Reminder.sheet';
import { RunSheet } from '@/screens/app/routines/components/Run.sheet';
import { SharingSheet } from '@/screens/app/routines/components/Sharing.sheet';
import { StepMemberSheet } from '@/screens/app/routines/components/StepMember.sheet';
import { StepsSheet } from '@/screens/app/routines/components/Steps.sheet';
import {
  type OpenSheet,
  OpenSheetContext,
  type SheetParams,
} from '@/screens/shared/hooks/useOpenSheet';

type Requests = { [Name in keyof SheetParams]?: { params: SheetParams[Name]; onClosed(): void } };

/** Declares the sheets that `useOpenSheet` opens. */
export function AppSheets({ children }: PropsWithChildren) {
  const [requests, setRequests] = useState<Requests>({});

  const openSheet: OpenSheet = (name, params) =>
    new Promise((onClosed) => setRequests((open) => ({ ...open, [name]: { params, onClosed } })));

  function sheet<Name extends keyof SheetParams>(
    name: Name,
    Content: ComponentType<SheetParams[Name]>,
  ) {
    const request = requests[name];
    if (!request) return null;

    const close = () => {
      setRequests((open) => ({ ...open, [name]: undefined }));
      request.onClosed();
    };
    return (
      <SheetModal key={JSON.stringify([name, request.params])} close={close}>
        <Content {...request.params} />
      </SheetModal>
    );
  }

  return (
    <OpenSheetContext value={openSheet}>
      <SheetHost>
        {children}
        {sheet('Paywall', PaywallSheet)}
        {sheet('Pick', PickSheet)}
        {sheet('Mix', MixSheet)}
        {sheet('Page', PageSheet)}
        {sheet('Finished', FinishedSheet)}
        {sheet('Steps', StepsSheet)}
        {sheet('Sharing', SharingSheet)}
        {sheet('StepMember', StepMemberSheet)}
        {sheet('Run', RunSheet)}
        {sheet('Earlier', MoveSheet)}
        {sheet('Ask', AskSheet)}
        {sheet('Where', WhereSheet)}
        {sheet('Reminder', ReminderSheet)}
        {sheet('Later', LaterSheet)}
        {sheet('GroupLog', GroupLogSheet)}
      </SheetHost>
    </OpenSheetContext>
  );
}
