import { useState } from 'react';
import { NothingFound } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { TransferProgress } from '@/screens/app/backups/components/TransferProgress';
import { useStatus } from '@/stores/useApp';
import { searchSettings, SETTINGS } from './settingsList';

export function SettingsScreen() {
  const [text, setText] = useState('');
  const transfer = useStatus('transfer');
  const matches = searchSettings(text);

  return (
    <Page title="Settings" footer={transfer && <TransferProgress {...transfer} />}>
      <SearchField label="Search settings" value={text} onChange={setText} />
      {Object.entries(SETTINGS).map(([caption, settings]) => (
        <RowGroup key={caption} caption={caption}>
          {settings
            .filter((setting) => matches.includes(setting))
            .map(({ title, Row }) => (
              <Row key={title} title={title} />
            ))}
        </RowGroup>
      ))}
      {matches.length === 0 && <NothingFound onClear={() => setText('')} />}
    </Page>
  );
}
