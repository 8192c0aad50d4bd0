import { describe, expect, it } from 'vitest';

import { parseConfig } from './config.js';

const environment = {
  PUBLIC_URL: 'https://hereabouts.example.com/',
  DATABASE_URL: 'postgres://localhost/hereabouts',
  SIGNING_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'sign-in@example.com',
};

describe('parseConfig', () => {
  it.each(Object.keys(environment))('names %s when it is missing', name => {
    expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(name);
  });

  it('drops the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig(environment).PUBLIC_URL).toBe(
      'https://hereabouts.example.com',
    );
  });

  it('splits a list at commas', () => {
    const config = parseConfig({ ...environment, GOOGLE_CLIENT_IDS: 'a, b,' });
    expect(config.GOOGLE_CLIENT_IDS).toEqual(['a', 'b']);
  });
});
