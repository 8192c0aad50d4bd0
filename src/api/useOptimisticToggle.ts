import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { showErrorToast } from '../components/common/toast';
import { matchEntityQueries, patchCachedEntity } from './entityCache';

interface ToggleOptions<Entity> {
  entity: Entity;
  isOn: boolean;
  /** The fields of `entity` once the toggle has become `isOn`, counts included. */
  getPatch: (isOn: boolean) => Partial<Entity>;
  sendRequest: (isOn: boolean) => Promise<unknown>;
  /** The lists whose membership the toggle changes. */
  invalidates?: readonly QueryKey[];
  onSuccess?: (isOn: boolean) => void;
}

/** Returns a function that flips a state in every cached copy at once, and restores it with a toast on failure. */
export function useOptimisticToggle<Entity extends { id: string }>(
  options: ToggleOptions<Entity>,
): () => void {
  const queryClient = useQueryClient();

  // The options travel as variables, so that a recycled list row cannot redirect a request in flight.
  const { mutate } = useMutation({
    // Requests for one entity run in order, so the last press wins on the server too.
    scope: { id: options.entity.id },
    mutationFn: ({ sendRequest, isOn }: ToggleOptions<Entity>) =>
      sendRequest(!isOn),
    onMutate: async ({ entity, getPatch, isOn }) => {
      await queryClient.cancelQueries(matchEntityQueries(entity.id));
      patchCachedEntity(queryClient, entity.id, getPatch(!isOn));
    },
    onError: (error, { entity, getPatch, isOn }) => {
      const patch = getPatch(!isOn);
      const previousFields = Object.fromEntries(
        Object.entries(entity).filter(([key]) => key in patch),
      );
      patchCachedEntity(queryClient, entity.id, previousFields);
      // Overlapping presses can leave the restored fields behind the server's.
      void queryClient.invalidateQueries(matchEntityQueries(entity.id));
      showErrorToast(error);
    },
    onSuccess: (_, { invalidates = [], onSuccess, isOn }) => {
      invalidates.forEach(
        queryKey => void queryClient.invalidateQueries({ queryKey }),
      );
      onSuccess?.(!isOn);
    },
  });

  return () => mutate(options);
}
