import { parseServerAddress } from '@/lib/sync/server-address';

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' Sync.Example.com/ \n', 'https://sync.example.com'],
  ['Https://sync.example.com:443', 'https://sync.example.com'],
  ['example.com:8443/sunpatch/?a=1#b', 'https://example.com:8443/sunpatch'],
  ['203.0.113.7', 'https://203.0.113.7'],
  ['Localhost:8787', 'http://localhost:8787'],
  ['http://127.0.0.1:8787', 'http://127.0.0.1:8787'],
  ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['http://10.0.2.2', 'http://10.0.2.2'],
  ['http://172.31.0.1', 'http://172.31.0.1'],
  ['nas.local:8787', 'http://nas.local:8787'],
  ['[::1]:8787', 'http://[::1]:8787'],
  ['http://[fd12::1]', 'http://[fd12::1]'],
])('normalizes %j to %s', (text, serverUrl) => {
  expect(parseServerAddress(text)).toEqual({ status: 'valid', serverUrl });
});

test.each([
  'http://sync.example.com',
  'http://203.0.113.7',
  'http://172.32.0.1',
  'http://192.168.1.20.example.com',
  'http://localhost.example.com',
  'http://example.com/nas.local',
  'http://[2001:db8::1]',
])('reports %s as insecure', (text) => {
  expect(parseServerAddress(text)).toEqual({ status: 'insecure' });
});

test.each([
  '',
  'https://',
  'sunpatch',
  'sync example.com',
  'sync,example.com',
  'https//sync.example.com',
  'https:/sync.example.com',
  'ftp://sync.example.com',
  'owner@example.com',
  'http://192.168.1.20@example.com',
  '192.168.1.256',
  'example.com:65536',
  'bücher.example',
])('reports %j as invalid', (text) => {
  expect(parseServerAddress(text)).toEqual({ status: 'invalid' });
});
