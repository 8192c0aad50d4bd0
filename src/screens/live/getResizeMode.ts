import type { Post } from '../../api/types';

/** Portrait video fills the screen. Landscape video would lose most of its picture. */
export function getResizeMode({ width, height }: Post): 'contain' | 'cover' {
  return (width ?? 0) > (height ?? 0) ? 'contain' : 'cover';
}
