import { usePrivacyZones } from '../../../api/privacyZonesApi';

/** Keeps the zones cached for the session, so that Create has them when it first opens offline. */
export function PrivacyZonesLoader() {
  usePrivacyZones();
  return null;
}
