import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getDistanceM } from '../utils/geo';
import type { Coordinate } from '../utils/geoTypes';
import { api } from './client';
import { persistedQueryOptions } from './queryPersistence';
import type { Schemas } from './types';

export type PrivacyZone = Schemas['PrivacyZone'];
type PrivacyZoneInput = Schemas['PrivacyZoneInput'];

export const privacyZoneKeys = {
  list: ['privacyZones'] as const,
};

/** Persisted, because Create applies the zones offline too. */
export function usePrivacyZones() {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: privacyZoneKeys.list,
    queryFn: async ({ signal }) =>
      (await api.get('/me/privacy-zones', { signal })).items,
  });
}

/** The first zone that contains `coordinate`. The edge is inside. */
export function findPrivacyZone(
  zones: readonly PrivacyZone[],
  coordinate: Coordinate,
): PrivacyZone | undefined {
  return zones.find(zone => getDistanceM(zone, coordinate) <= zone.radiusM);
}

/** Applies a change to the cache at once, so that it holds even if the phone goes offline next. */
function useUpdateCachedZones() {
  const queryClient = useQueryClient();
  return (update: (zones: PrivacyZone[]) => PrivacyZone[]) => {
    const queryKey = privacyZoneKeys.list;
    queryClient.setQueryData<PrivacyZone[]>(queryKey, zones =>
      update(zones ?? []),
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

/** Creates a zone when `zoneId` is undefined. */
export function useSavePrivacyZone(zoneId: string | undefined) {
  const updateCachedZones = useUpdateCachedZones();
  return useMutation({
    mutationFn: (body: PrivacyZoneInput) =>
      zoneId === undefined
        ? api.post('/me/privacy-zones', { body })
        : api.put('/me/privacy-zones/{id}', { path: { id: zoneId }, body }),
    onSuccess: savedZone =>
      updateCachedZones(zones =>
        zones.some(zone => zone.id === savedZone.id)
          ? zones.map(zone => (zone.id === savedZone.id ? savedZone : zone))
          : [...zones, savedZone],
      ),
  });
}

export function useDeletePrivacyZone() {
  const updateCachedZones = useUpdateCachedZones();
  return useMutation({
    mutationFn: (zoneId: string) =>
      api.delete('/me/privacy-zones/{id}', { path: { id: zoneId } }),
    onSuccess: (_, zoneId) =>
      updateCachedZones(zones => zones.filter(zone => zone.id !== zoneId)),
  });
}
