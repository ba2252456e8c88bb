import {parseServerUrl} from './serverUrl';

it.each([
  [' Desk.Example.com ', 'https://desk.example.com'],
  ['https://desk.example.com:8443/console/', 'https://desk.example.com:8443'],
  ['http://127.0.0.1:8000', 'http://127.0.0.1:8000'],
  ['ftp://desk.example.com', null],
  ['user@desk.example.com', null],
  ['', null],
])('parses "%s" as %s', (address, expected) => {
  expect(parseServerUrl(address)).toBe(expected);
});
