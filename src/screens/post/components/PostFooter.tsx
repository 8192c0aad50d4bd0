import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSaveToggle } from '../../../api/postsApi';
import type { Post } from '../../../api/types';
import { Button } from '../../../components/common/Button';
import { AddToLayerButton } from '../../../components/layer/AddToLayerButton';
import { spacing } from '../../../styles/tokens';

export function PostFooter({ post }: { post: Post }) {
  const { t } = useTranslation();
  const toggleSaved = useSaveToggle(post);
  return (
    <View style={styles.actions}>
      <Button
        variant={post.isSaved ? 'soft' : 'filled'}
        icon={post.isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(post.isSaved ? 'posts.saved' : 'posts.save')}
        onPress={toggleSaved}
        style={styles.action}
      />
      <AddToLayerButton post={post} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Both fit one row at 320 points, and stack under large text.
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
