import resolveApiBaseUrl from '../../src/services/device/resolveApiBaseUrl';

it.each([
  ['android', 'http://10.0.2.2:8000'],
  ['ios', 'http://localhost:8000'],
])(
  'defaults to the host computer in a debug build on %s',
  (platform, expectedUrl) => {
    expect(resolveApiBaseUrl({isDebugBuild: true, platform})).toBe(expectedUrl);
  },
);

it('accepts an HTTP address in a debug build', () => {
  expect(
    resolveApiBaseUrl({
      configuredUrl: 'http://dev.example:8000',
      isDebugBuild: true,
    }),
  ).toBe('http://dev.example:8000');
});

it('accepts an HTTPS address in a release build', () => {
  expect(
    resolveApiBaseUrl({
      configuredUrl: 'https://api.example',
      isDebugBuild: false,
    }),
  ).toBe('https://api.example');
});

it.each(['http://api.example', undefined])(
  'rejects %s in a release build',
  configuredUrl => {
    expect(() =>
      resolveApiBaseUrl({configuredUrl, isDebugBuild: false}),
    ).toThrow('API_BASE_URL must be an https:// URL');
  },
);
