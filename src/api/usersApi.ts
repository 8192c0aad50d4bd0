import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from './client';
import { patchCachedEntity, removeCachedEntity } from './entityCache';
import { POST_LIST_KEYS } from './postsApi';
import type { Schemas } from './types';
import { useOptimisticToggle } from './useOptimisticToggle';
import { usePagedQuery } from './usePagedQuery';

export type Person = Schemas['Person'];
export type Profile = Schemas['Profile'];
export type ConnectionList = 'followers' | 'following';

/** A list row has only the fields of a `Person`; a profile has the others too. */
export type FollowTarget = Person &
  Partial<Pick<Profile, 'approvesFollowers' | 'followerCount'>>;

export const userKeys = {
  all: ['users'] as const,
  profiles: ['users', 'profile'] as const,
  byId: (userId: string) => ['users', 'profile', 'id', userId] as const,
  byHandle: (handle: string) => ['users', 'profile', 'handle', handle] as const,
  connections: (userId: string, list: ConnectionList) =>
    ['users', list, userId] as const,
  followRequests: ['users', 'followRequests'] as const,
  search: (query: string) => ['users', 'search', query] as const,
};

export function useProfile(userId: string, enabled = true) {
  return useQuery({
    queryKey: userKeys.byId(userId),
    queryFn: ({ signal }) =>
      api.get('/users/{id}', { path: { id: userId }, signal }),
    enabled,
  });
}

export function useProfileByHandle(handle: string) {
  return useQuery({
    queryKey: userKeys.byHandle(handle),
    queryFn: ({ signal }) =>
      api.get('/handles/{handle}', { path: { handle }, signal }),
    // Its owner may have accepted, removed or blocked the viewer since any earlier load.
    staleTime: 0,
  });
}

/** Disabled while `query` is empty. */
export function usePeopleSearch(query: string) {
  return useQuery({
    queryKey: userKeys.search(query),
    queryFn: ({ signal }) =>
      api.get('/users/search', { query: { query }, signal }),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
    enabled: query !== '',
  });
}

export function useConnections(userId: string, list: ConnectionList) {
  return usePagedQuery({
    queryKey: userKeys.connections(userId, list),
    fetchPage: ({ cursor, signal }) =>
      api.get(`/users/{id}/${list}`, {
        path: { id: userId },
        query: { cursor },
        signal,
      }),
    // Unfollowing leaves the row in an open list, so that it can be undone.
    staleTime: 0,
  });
}

export function useFollowRequests() {
  return usePagedQuery({
    queryKey: userKeys.followRequests,
    fetchPage: ({ cursor, signal }) =>
      api.get('/me/follow-requests', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

function getFollowPatch(
  person: FollowTarget,
  isOn: boolean,
): Partial<FollowTarget> {
  const stateWhenOn = person.approvesFollowers ? 'pending' : 'active';
  const followState = isOn ? stateWhenOn : 'none';
  const countChange =
    Number(followState === 'active') - Number(person.followState === 'active');
  return person.followerCount === undefined
    ? { followState }
    : { followState, followerCount: person.followerCount + countChange };
}

/** Follows or requests to follow; when pressed again, unfollows or withdraws the request. */
export function useFollowToggle(person: FollowTarget): () => void {
  const queryClient = useQueryClient();
  const path = { id: person.id };

  async function followUser() {
    const { followState } = await api.put('/users/{id}/follow', { path });
    if (followState !== getFollowPatch(person, true).followState) {
      patchCachedEntity<Person>(queryClient, person.id, { followState });
    }
  }

  return useOptimisticToggle({
    entity: person,
    isOn: person.followState !== 'none',
    getPatch: isOn => getFollowPatch(person, isOn),
    sendRequest: isOn =>
      isOn ? followUser() : api.delete('/users/{id}/follow', { path }),
    // Following decides which followers posts are visible.
    invalidates: [userKeys.profiles, ...POST_LIST_KEYS],
  });
}

export function useAnswerFollowRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer: { userId: string; isAccepted: boolean }) => {
      const path = { id: answer.userId };
      return answer.isAccepted
        ? api.post('/me/follow-requests/{id}/accept', { path })
        : api.delete('/me/follow-requests/{id}', { path });
    },
    onSuccess: (_, { userId, isAccepted }) => {
      removeCachedEntity(queryClient, userId, userKeys.followRequests);
      patchCachedEntity<Profile>(queryClient, userId, {
        hasRequestedToFollowViewer: false,
        followsViewer: isAccepted,
      });
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: userKeys.all });
      void queryClient.invalidateQueries({ queryKey: ['notifications'] });
    },
  });
}

export function useRemoveFollower(currentUserId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) =>
      api.delete('/me/followers/{id}', { path: { id: userId } }),
    onSuccess: (_, userId) => {
      const followersKey = userKeys.connections(currentUserId, 'followers');
      removeCachedEntity(queryClient, userId, followersKey);
      void queryClient.invalidateQueries({ queryKey: userKeys.profiles });
    },
  });
}
