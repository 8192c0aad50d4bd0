import { LIMITS } from '../config/limits';

type HandleProblem = 'characters' | 'tooShort' | 'tooLong';

export function normalizeHandle(text: string): string {
  return text.trim().toLowerCase().replace(/^@/, '');
}

export function findHandleProblem(handle: string): HandleProblem | null {
  if (/[^a-z0-9_]/.test(handle)) {
    return 'characters';
  }
  if (handle.length < LIMITS.minHandleLength) {
    return 'tooShort';
  }
  return handle.length > LIMITS.maxHandleLength ? 'tooLong' : null;
}
