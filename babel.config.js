function assertReleaseApiUrl(apiUrl = '') {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`A release build needs TURNOUT_API_URL set to an https:// address, but it is "${apiUrl}".`);
  }
}

module.exports = (api) => {
  if (api.env('production')) assertReleaseApiUrl(process.env.TURNOUT_API_URL);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: ['TURNOUT_API_URL'] }],
    ],
  };
};
