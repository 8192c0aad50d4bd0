import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

/**
 * `public`: no session. `session`: any session, even before its user has chosen a handle.
 * `member`, the default: a user with a handle. `editor`: a member with the editor flag.
 */
export type AccessLevel = 'public' | 'session' | 'member' | 'editor';

export const ACCESS_LEVEL_KEY = 'accessLevel';

export function Access(level: AccessLevel) {
  // In OpenAPI, an empty requirement marks a route that needs no credentials.
  const documentation = level === 'public' ? [ApiSecurity({})] : [];
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, level),
    ...documentation,
  );
}
