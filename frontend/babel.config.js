module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', {allowlist: ['API_BASE_URL'], quiet: true}],
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
