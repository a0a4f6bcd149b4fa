import { Grid } from '@/components/Grid';
import { Section } from '@/components/Section';
import type { TodaySection } from '@/types/today.types';
import { ItemTile } from './ItemTile';

export function GroupSection({ section }: { section: TodaySection }) {
  return (
    <Section caption={section.group?.name ?? 'Other'}>
      <Grid>
        {section.tiles.map((tile) => (
          <ItemTile key={tile.item.id} tile={tile} />
        ))}
      </Grid>
    </Section>
  );
}
