import leafletStyle from 'leaflet/dist/leaflet.css';
import leafletScript from 'leaflet/dist/leaflet.js';
import clusterScript from 'leaflet.markercluster/dist/leaflet.markercluster.js';
import type { Coordinates } from '@/types/place.types';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  radiusM?: number;
  /** What it adds to the total of pins that have gathered. By default 1. */
  visits?: number;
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
  .gathered { display: grid; place-items: center; border: 3px solid white; border-radius: 50%;
    box-sizing: border-box; background: var(--pin); color: white; font: bold 13px sans-serif; }
  .dark .gathered { color: black; }
  .leaflet-touch .leaflet-bar a { width: 44px; height: 44px; line-height: 44px; }
</style>
<div id="map"></div>
<script>${leafletScript}
</script>
<script>${clusterScript}
</script>
<script>
  const tell = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event));
  const map = L.map('map', { maxZoom: 18, renderer: L.canvas({ tolerance: 12 }) });
  const circles = L.layerGroup().addTo(map);
  const markers = L.markerClusterGroup({ maxClusterRadius: 44, showCoverageOnHover: false, iconCreateFunction: totalOf });
  const tiles = L.tileLayer('${TILES.origin}${TILES.path}', { attribution: '${TILES.attribution}' });
  map.attributionControl.setPrefix(false);

  let loaded = 0;
  let failed = 0;
  tiles.on('loading', () => (loaded = failed = 0));
  tiles.on('tileload', () => ++loaded === 1 && tell({ type: 'tilesShown' }));
  tiles.on('tileerror', () => failed++);
  tiles.on('load', () => loaded === 0 && failed > 0 && tell({ type: 'tilesFailed' }));

  // A tap waits to see whether it is half of a double tap, which zooms.
  let drop;
  map.on('click dblclick', ({ type, latlng }) => {
    clearTimeout(drop);
    if (type === 'click') drop = setTimeout(() => tell({ type: 'drop', ...latlng.wrap() }), 300);
  });

  function totalOf(cluster) {
    const total = cluster.getAllChildMarkers().reduce((sum, { options }) => sum + options.visits, 0);
    return L.divIcon({ className: 'gathered', html: String(total), iconSize: 44 });
  }

  function addPin(pin, color, isLabelled) {
    const label = Object.assign(document.createElement('span'), { textContent: pin.label });
    const dot = { radius: 10, color: 'white', fillColor: color, fillOpacity: 1 };
    if (pin.radiusM) L.circle(pin, { radius: pin.radiusM, color, weight: 1 }).addTo(circles);
    const takesTaps = { interactive: true, bubblingMouseEvents: false };
    L.circleMarker(pin, { ...dot, ...takesTaps, visits: Number(pin.visits ?? 1) })
      .bindTooltip(label, { ...takesTaps, permanent: isLabelled, direction: 'top', offset: [0, -8] })
      .on('click', () => tell({ type: 'pin', id: pin.id }))
      .addTo(markers);
  }

  let framedIds;
  function frame(pins) {
    const ids = pins.map((pin) => pin.id).sort().join();
    if (ids === framedIds && pins.every((pin) => map.getBounds().contains(pin))) return;
    framedIds = ids;
    if (pins.length === 0) map.setView([30, 0], 1);
    else map.fitBounds(pins, { maxZoom: 16, padding: [60, 60], animate: false });
  }

  function show({ data }) {
    const { pins, color, isDark } = JSON.parse(data);
    frame(pins);
    map.addLayer(tiles).addLayer(markers);
    document.body.style.setProperty('--pin', color);
    document.body.classList.toggle('dark', isDark);
    circles.clearLayers();
    markers.clearLayers();
    // Labels are page elements, so only the first pins keep theirs on show.
    pins.forEach((pin, index) => addPin(pin, color, index < 30));
  }

  // Android delivers messages to the document, and iOS to the window.
  document.addEventListener('message', show);
  window.addEventListener('message', show);
  tell({ type: 'ready' });
</script>`;
