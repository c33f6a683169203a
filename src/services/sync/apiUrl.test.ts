import { resolveApiUrl } from './apiUrl';

describe('resolveApiUrl', () => {
  it.each([
    ['https://sync.example.com', '192.0.2.7:8081', 'https://sync.example.com'],
    [undefined, '192.0.2.7:8081', 'http://192.0.2.7:5050'],
    ['', '[2001:db8::1]:8081', 'http://[2001:db8::1]:5050'],
    [undefined, undefined, undefined],
  ])('with configuredUrl=%j and bundlerHost=%j is %j', (configuredUrl, bundlerHost, expected) => {
    expect(resolveApiUrl(configuredUrl, bundlerHost)).toBe(expected);
  });
});
