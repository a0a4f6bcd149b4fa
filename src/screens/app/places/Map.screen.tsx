import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { FlatList, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { ProOnly } from '@/screens/app/pro/components/ProOnly';
import { getLogPins, type LogPin } from '@/services/places/place.service';
import { useRead } from '@/stores/useRead';
import { PinMap } from './components/PinMap';

export function MapScreen() {
  return (
    <Page title="Map" scrolls={false}>
      <ProOnly feature="map" icon={MapIcon}>
        <LogMap />
      </ProOnly>
    </Page>
  );
}

/** The chips reach the same logs as the pins, offline and with a screen reader too. */
function LogMap() {
  const navigation = useNavigation();
  const pins = useRead(getLogPins);
  const open = ({ name, filter }: LogPin) => navigation.navigate('Logs', { title: name, filter });

  return (
    <View className="flex-1 gap-3 py-4">
      <PinMap className="mx-4 flex-1" pins={pins} onPinPress={open} />
      {pins.length > 0 ? (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={pins}
          style={{ flexGrow: 0 }}
          contentContainerClassName="gap-2 px-4"
          renderItem={({ item: pin }) => (
            <Chip icon="map-pin" label={pin.label} onPress={() => open(pin)} />
          )}
        />
      ) : (
        <View className="px-4">
          <Hint>
            No log has a place yet. Add one in a log, or switch on “Also ask where” for an item.
          </Hint>
        </View>
      )}
    </View>
  );
}
