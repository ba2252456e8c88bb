const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const connect = require('connect');
const serveStatic = require('serve-static');

const projectRoot = path.resolve(__dirname, '../..');

const STATIC_DIRECTORIES = [
  'build/preview',
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

function servePage(request, response, next) {
  if (request.url !== '/') {
    next();
    return;
  }
  const isDevBundle = process.env.PREVIEW_BUNDLE !== 'release';
  const page = fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('{{serverUrl}}', `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`)
    .replace('{{bundlePath}}', `/dev/index.bundle?platform=web&dev=${isDevBundle}`);
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(page);
}

function addPreviewRoutes(metroMiddleware) {
  const app = connect().use(servePage);
  STATIC_DIRECTORIES.forEach(directory => app.use(serveStatic(path.join(projectRoot, directory))));
  return app.use(metroMiddleware);
}

function resolveForBrowser(context, moduleName, platform) {
  const browserModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    browserModuleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  resolver: {
    blockList: [/\/server\/\.(venv|data)\//, /\/test-results\//],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: resolveForBrowser,
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
  server: {enhanceMiddleware: addPreviewRoutes},
});
