import {
  Children,
  cloneElement,
  Fragment,
  isValidElement,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';

import type { SkeletonProps } from '../../src/platform/types/system';

function fillLeaves(nodes: ReactNode, backgroundColor: string): ReactNode {
  return Children.map(nodes, node => {
    if (!isValidElement<ViewProps>(node)) {
      return node;
    }
    const { children, style } = node.props;
    return children || node.type === Fragment
      ? cloneElement(node, {}, fillLeaves(children, backgroundColor))
      : cloneElement(node, { style: [style, { backgroundColor }] });
  });
}

/** Draws the placeholders without the phone's shimmer. */
export function BrowserSkeleton({ baseColor, children }: SkeletonProps) {
  return <View testID="skeleton">{fillLeaves(children, baseColor)}</View>;
}
