import type { OperatorUrls } from '../../src/platform/types/system';

export const EXAMPLE_OPERATOR_URLS: OperatorUrls = {
  support: 'https://example.com/support',
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};
