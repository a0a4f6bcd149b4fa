import { useState } from 'react';
import { View } from 'react-native';
import { PageList } from '@/components/PageList';
import { useIsCramped } from '@/components/useIsCramped';
import { Page } from '@/layouts/Page.layout';
import type { Tile } from '@/lib/today/tile';
import { toRows } from '@/lib/today/tileRows';
import { BackupBanner } from '@/screens/app/backups/components/BackupBanner';
import { BlockedBanner } from '@/screens/app/reminders/components/BlockedBanner';
import { PausedBanner } from '@/screens/app/reminders/components/PausedBanner';
import { StoppedBanner } from '@/screens/app/reminders/components/StoppedBanner';
import { getToday, type TodaySection } from '@/services/today/today.service';
import { useRead } from '@/stores/useRead';
import { AheadBanner } from './components/AheadBanner';
import { AwakeCard } from './components/AwakeCard';
import { DueCard } from './components/DueCard';
import { FollowUpBanner } from './components/FollowUpBanner';
import { GroupHeader } from './components/GroupHeader';
import { HoldHint } from './components/HoldHint';
import { ItemTile } from './components/ItemTile';
import { LockLapsedBanner } from './components/LockLapsedBanner';
import { NoTiles } from './components/NoTiles';
import { NowCard } from './components/NowCard';
import { RunningDock } from './components/RunningDock';
import { useShowDueOnResume } from './hooks/useShowDueOnResume';

type TodayRow =
  { type: 'header'; section: TodaySection } | { type: 'routine' | 'row' | 'tile'; tiles: Tile[] };

function rowsOf(section: TodaySection, columns: number): TodayRow[] {
  const routines = section.tiles.filter(({ steps }) => steps);
  const others = section.tiles.filter(({ steps }) => !steps);
  // A book's target needs more room than a third of the width.
  const shared = toRows(others, others.some(({ target }) => target) ? 2 : columns);
  return [
    { type: 'header', section },
    ...routines.map((tile): TodayRow => ({ type: 'routine', tiles: [tile] })),
    ...shared.map((tiles): TodayRow => ({ type: tiles.length > 1 ? 'tile' : 'row', tiles })),
  ];
}

export function TodayScreen() {
  const { sections, running, hasItems } = useRead(getToday);
  const columns = useIsCramped() ? 2 : 3;
  const [dockHeight, setDockHeight] = useState(0);
  const list = useShowDueOnResume();
  const tiles = sections.flatMap((section) => section.tiles);

  return (
    <>
      <Page title="Today" scrolls={false}>
        <PageList
          ref={list}
          data={sections.flatMap((section) => rowsOf(section, columns))}
          getItemType={(row) => row.type}
          renderItem={({ item: row }) =>
            row.type === 'header' ? <GroupHeader section={row.section} /> : <TileRow {...row} />
          }
          ListHeaderComponent={
            <View className="gap-3 pt-3 pb-1">
              <LockLapsedBanner />
              <BlockedBanner />
              <FollowUpBanner />
              <StoppedBanner />
              <PausedBanner />
              <BackupBanner />
              <AheadBanner />
              <NowCard tiles={tiles} />
              <DueCard sections={sections} />
              <AwakeCard />
            </View>
          }
          ListFooterComponent={
            <View style={{ paddingBottom: dockHeight }}>
              {tiles.length === 0 ? <NoTiles hasItems={hasItems} /> : <HoldHint />}
            </View>
          }
        />
      </Page>
      <RunningDock running={running} onHeight={setDockHeight} />
    </>
  );
}

function TileRow({ type, tiles }: Exclude<TodayRow, { type: 'header' }>) {
  return (
    <View className="flex-row gap-2.5 pb-2.5">
      {tiles.map((tile, column) => (
        <View key={column} className="flex-1">
          <ItemTile face={type} tile={tile} />
        </View>
      ))}
    </View>
  );
}
