import { use, useEffect, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { RevealFieldContext } from './FormScrollView';

interface FieldFrameProps extends Pick<ViewProps, 'style' | 'children'> {
  isFocused: boolean;
}

/** Holds an input with its label and error. A `FormScrollView` keeps all of it above the keyboard. */
export function FieldFrame({ isFocused, ...viewProps }: FieldFrameProps) {
  const revealField = use(RevealFieldContext);
  const isEditing = useIsKeyboardVisible() && isFocused;
  const frameRef = useRef<View>(null);
  const [height, setHeight] = useState(0);

  // `height` changes with each new line and when an error appears.
  useEffect(() => {
    if (isEditing && frameRef.current) {
      revealField?.(frameRef.current);
    }
  }, [height, isEditing, revealField]);

  return (
    <View
      {...viewProps}
      ref={frameRef}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}
