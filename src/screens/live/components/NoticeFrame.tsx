import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloseButton } from './CloseButton';
import { ScrollArea } from './ScrollArea';
import { StreamFrame } from './StreamFrame';

interface NoticeFrameProps {
  background?: ReactNode;
  children: ReactNode;
}

/** A screen that holds only a notice and a close button. */
export function NoticeFrame({ background, children }: NoticeFrameProps) {
  return (
    <StreamFrame
      background={background}
      header={
        <View style={styles.header}>
          <CloseButton />
        </View>
      }
    >
      <ScrollArea>{children}</ScrollArea>
    </StreamFrame>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end' },
});
