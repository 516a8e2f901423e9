const { mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const { join, sep } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The names of the routes, for index.web.tsx. Restart Metro after adding one.
const routeFiles = readdirSync(join(__dirname, 'app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.startsWith('+native-intent'))
  .map((file) => `./${file.replaceAll(sep, '/')}`);
mkdirSync(join(__dirname, '.expo'), { recursive: true });
writeFileSync(join(__dirname, '.expo/route-files.json'), JSON.stringify(routeFiles.sort()));

module.exports = getDefaultConfig(__dirname);
