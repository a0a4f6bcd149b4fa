import { useState } from 'react';
import { View } from 'react-native';
import { Page } from '@/layouts/Page.layout';
import { BackupBanner } from '@/screens/app/backups/components/BackupBanner';
import { BlockedBanner } from '@/screens/app/reminders/components/BlockedBanner';
import { PausedBanner } from '@/screens/app/reminders/components/PausedBanner';
import { StoppedBanner } from '@/screens/app/reminders/components/StoppedBanner';
import { getToday } from '@/services/today/today.service';
import { useRead } from '@/stores/useRead';
import { AheadBanner } from './components/AheadBanner';
import { AwakeCard } from './components/AwakeCard';
import { DueCard } from './components/DueCard';
import { FollowUpBanner } from './components/FollowUpBanner';
import { GroupSection } from './components/GroupSection';
import { NoTiles } from './components/NoTiles';
import { NowCard } from './components/NowCard';
import { RunningDock } from './components/RunningDock';

export function TodayScreen() {
  const { sections, running, hasItems } = useRead(getToday);
  const [dockHeight, setDockHeight] = useState(0);
  const tiles = sections.flatMap((section) => section.tiles);

  return (
    <>
      <Page title="Today">
        <BlockedBanner />
        <FollowUpBanner />
        <StoppedBanner />
        <PausedBanner />
        <BackupBanner />
        <AheadBanner />
        <NowCard tiles={tiles} />
        <DueCard sections={sections} />
        <AwakeCard />
        {sections.map((section) => (
          <GroupSection key={section.group?.id ?? section.name} section={section} />
        ))}
        {tiles.length === 0 ? (
          <NoTiles hasItems={hasItems} />
        ) : (
          <View style={{ height: dockHeight }} />
        )}
      </Page>
      <RunningDock running={running} onHeight={setDockHeight} />
    </>
  );
}
