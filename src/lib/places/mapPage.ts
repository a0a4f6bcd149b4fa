import leafletStyle from 'leaflet/dist/leaflet.css';
import leafletScript from 'leaflet/dist/leaflet.js';
import type { Coordinates } from '@/types/place.types';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  radiusM?: number;
}

/** What the map's page tells the app. */
export type MapEvent =
  | { type: 'ready' | 'tilesShown' | 'tilesFailed' }
  | { type: 'pin'; id: string }
  | ({ type: 'drop' } & Coordinates);

/** The one host that the app fetches from. */
const TILES = {
  origin: 'https://tile.openstreetmap.org',
  path: '/{z}/{x}/{y}.png',
  attribution: '© OpenStreetMap contributors',
};

/**
 * The map, as one page. It is the same text for every user: pins arrive afterwards as JSON, and
 * their labels are only ever set as text. The page's policy lets it fetch tiles and nothing else.
 */
export const MAP_PAGE = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline';
  style-src 'unsafe-inline'; img-src data: ${TILES.origin}">
<style>${leafletStyle}
  html, body, #map { height: 100%; margin: 0; background: transparent; }
  .dark .leaflet-tile-pane { filter: invert(0.92) hue-rotate(180deg) saturate(0.5); }
  .leaflet-tooltip { max-width: 160px; overflow: hidden; text-overflow: ellipsis; border-radius: 10px; }
  .leaflet-container .leaflet-control-attribution { padding-right: 20px; }
</style>
<div id="map"></div>
<script>${leafletScript}
</script>
<script>
  const tell = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event));
  const map = L.map('map', { zoomControl: false, renderer: L.canvas({ tolerance: 12 }) });
  const markers = L.layerGroup().addTo(map);
  const tiles = L.tileLayer('${TILES.origin}${TILES.path}', { attribution: '${TILES.attribution}' });
  map.attributionControl.setPrefix(false);

  let loaded = 0;
  let failed = 0;
  tiles.on('loading', () => (loaded = failed = 0));
  tiles.on('tileload', () => ++loaded === 1 && tell({ type: 'tilesShown' }));
  tiles.on('tileerror', () => failed++);
  tiles.on('load', () => loaded === 0 && failed > 0 && tell({ type: 'tilesFailed' }));
  map.on('click', ({ latlng }) => tell({ type: 'drop', ...latlng.wrap() }));

  function addPin(pin, color, isLabelled) {
    const label = Object.assign(document.createElement('span'), { textContent: pin.label });
    const dot = { radius: 10, color: 'white', fillColor: color, fillOpacity: 1 };
    if (pin.radiusM) L.circle(pin, { radius: pin.radiusM, color, weight: 1 }).addTo(markers);
    L.circleMarker(pin, { ...dot, bubblingMouseEvents: false })
      .bindTooltip(label, { permanent: isLabelled, direction: 'top', offset: [0, -8] })
      .on('click', () => tell({ type: 'pin', id: pin.id }))
      .addTo(markers);
  }

  function show({ data }) {
    const { pins, color, isDark } = JSON.parse(data);
    const isInView = map.hasLayer(tiles) && pins.every((pin) => map.getBounds().contains(pin));
    if (!isInView && pins.length === 0) map.setView([30, 0], 1);
    else if (!isInView) map.fitBounds(pins, { maxZoom: 16, padding: [60, 60] });
    tiles.addTo(map);

    document.body.classList.toggle('dark', isDark);
    markers.clearLayers();
    // Labels are page elements, so only the first pins keep theirs on show.
    pins.forEach((pin, index) => addPin(pin, color, index < 30));
  }

  // Android delivers messages to the document, and iOS to the window.
  document.addEventListener('message', show);
  window.addEventListener('message', show);
  tell({ type: 'ready' });
</script>`;
