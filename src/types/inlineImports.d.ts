// Imported as text: see babel.config.js.

declare module 'leaflet/dist/leaflet.js' {
  const source: string;
  export default source;
}

declare module 'leaflet/dist/leaflet.css' {
  const source: string;
  export default source;
}

declare module 'leaflet.markercluster/dist/leaflet.markercluster.js' {
  const source: string;
  export default source;
}

declare module '*/light.css' {
  const source: string;
  export default source;
}

declare module '*/dark.css' {
  const source: string;
  export default source;
}
