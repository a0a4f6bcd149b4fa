import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SheetModal } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Section } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { countOf, joinParts } from '@/lib/text/text';
import {
  listPlaceVisits,
  type PlaceTarget,
  type PlaceVisits,
} from '@/services/places/place.service';
import { useAgo } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Coordinates, Place } from '@/types/place.types';
import { AddressSearchField } from './components/AddressSearchField';
import { PinMap } from './components/PinMap';
import { PlaceSheet } from './components/Place.sheet';

export function PlacesScreen() {
  const [target, setTarget] = useState<PlaceTarget | null>(null);
  const places = useRead(listPlaceVisits);
  const pinned = places.filter((place) => place.pinned);
  const edit = ({ id }: Place) => setTarget({ kind: 'saved', placeId: id });
  const create = (spot: Coordinates) => setTarget({ kind: 'new', spot });
  const toRow = (place: PlaceVisits) => (
    <PlaceRow key={place.id} place={place} onEdit={() => edit(place)} />
  );

  return (
    <Page title="Places" scrolls={false}>
      <RowList
        groups={[
          { caption: 'Pinned', rows: pinned.map(toRow) },
          { caption: 'Not pinned', rows: places.filter((place) => !place.pinned).map(toRow) },
        ]}
        header={
          <>
            <AddressSearchField onPick={create} />
            <Section>
              <PinMap
                className="h-64"
                hint="Tap the map to drop a pin."
                pins={pinned.map((place) => ({ ...place, label: place.name }))}
                onPinPress={edit}
                onDrop={create}
              />
            </Section>
            {places.length === 0 && (
              <EmptyState
                icon="map-pin"
                title="No places yet"
                message="Add one here, or switch on “Also ask where” for an item."
              />
            )}
          </>
        }
      />
      {target && (
        <SheetModal hasMap close={() => setTarget(null)}>
          <PlaceSheet target={target} />
        </SheetModal>
      )}
    </Page>
  );
}

function PlaceRow({ place, onEdit }: { place: PlaceVisits; onEdit: () => void }) {
  const navigation = useNavigation();
  const ago = useAgo(place.lastVisitAt);
  return (
    <Row
      chip="map-pin"
      title={place.name}
      detail={joinParts([countOf(place.visits, 'visit'), place.visits > 0 && ago])}
      trailing={null}
      aside={<IconButton isPlain icon={Pencil} label={`Edit ${place.name}`} onPress={onEdit} />}
      onPress={() =>
        navigation.navigate('Logs', { title: place.name, filter: { placeId: place.id } })
      }
    />
  );
}
