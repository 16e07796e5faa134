const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const serveStatic = require('serve-static');

/** The bundler set-up that the phone app and the browser entry share. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // A module runs when it is first used, so a launch pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // While developing, the welcome page and the privacy policy are served from /site.
  const serveFile = serveStatic(path.join(__dirname, 'site'));
  config.server.enhanceMiddleware = (metro) => (request, response, next) => {
    if (!request.url.startsWith('/site/')) return metro(request, response, next);
    request.url = request.url.slice('/site'.length);
    return serveFile(request, response, next);
  };

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
