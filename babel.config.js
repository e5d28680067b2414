module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset adds the worklets plugin without options, so the web build configures its own.
    presets: [['babel-preset-expo', { worklets: !isWeb }]],
    plugins: isWeb
      ? [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ]
      : [],
  };
};
