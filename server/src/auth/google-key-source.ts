import { OAuth2Client } from 'google-auth-library';

/** PEM public keys by key id. */
export type GoogleKeys = Record<string, string>;

/** Provides the keys that sign Google ID tokens. */
export abstract class GoogleKeySource {
  abstract getKeys(): Promise<GoogleKeys>;
}

/** Downloads the keys from Google. The client caches them for as long as Google allows. */
export class RemoteGoogleKeySource extends GoogleKeySource {
  private readonly client = new OAuth2Client();

  async getKeys(): Promise<GoogleKeys> {
    const { certs } = await this.client.getFederatedSignonCertsAsync();
    // The JWK form of the union occurs only in browsers.
    return certs as GoogleKeys;
  }
}
