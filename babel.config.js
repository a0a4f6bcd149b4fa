module.exports = {
  presets: ['babel-preset-expo'],
  // These are imported as text: Leaflet for the map's page, and two themes for the widgets.
  plugins: [
    [
      'inline-import',
      {
        extensions: [
          '/leaflet.js',
          '/leaflet.css',
          '/leaflet.markercluster.js',
          'themes/light.css',
          'themes/dark.css',
        ],
      },
    ],
  ],
};
