import type { components } from './schema.generated';

/** Every named schema of the OpenAPI file, such as `Schemas['Layer']`. */
export type Schemas = components['schemas'];

export type CurrentUser = Schemas['CurrentUser'];
export type Post = Schemas['Post'];
export type PostKind = Schemas['PostKind'];
export type ServerErrorCode = Schemas['ErrorBody']['code'];
export type SignInResult = Schemas['SignInResult'];
export type UserSummary = Schemas['UserSummary'];
export type Visibility = Schemas['Visibility'];
