import { afterEach, expect, it, vi } from 'vitest';
import { REGION } from '@/types/region';
import firebaseConfig from '../../../firebase.json';
import { readWebAppOrigins } from './settings';

afterEach(() => vi.unstubAllEnvs());

it('pins the functions and the database to Tokyo', () => {
  expect([REGION, firebaseConfig.firestore.location]).toEqual(['asia-northeast1', 'asia-northeast1']);
});

it('reads a list of origins', () => {
  vi.stubEnv('WEB_APP_ORIGINS', 'https://app.example.jp/, https://example.web.app');
  expect(readWebAppOrigins()).toEqual(['https://app.example.jp', 'https://example.web.app']);
});

it.each([undefined, 'app.example.jp', 'http://app.example.jp', 'http://localhost.example.jp'])(
  'rejects WEB_APP_ORIGINS=%s',
  (value) => {
    vi.stubEnv('WEB_APP_ORIGINS', value);
    expect(readWebAppOrigins).toThrow('WEB_APP_ORIGINS');
  },
);
