module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {
        allowlist: ['TELEGRAM_API_ID', 'TELEGRAM_API_HASH', 'LINNET_PREVIEW'],
        quiet: true,
      },
    ],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
