module.exports = {
  presets: ['babel-preset-expo'],
  // The map's page carries Leaflet inside it, so these two files are imported as text.
  plugins: [['inline-import', { extensions: ['/leaflet.js', '/leaflet.css'] }]],
};
