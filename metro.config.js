const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);

// Inline requires evaluate a module on first use, which keeps other screens out of the launch.
// They defer named imports only; a default or namespace import is evaluated with its importer.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
