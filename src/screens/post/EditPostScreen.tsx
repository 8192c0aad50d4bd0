import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePost, useUpdatePost } from '../../api/postsApi';
import type { Post } from '../../api/types';
import { AppText } from '../../components/common/AppText';
import { FormFooter } from '../../components/common/FormFooter';
import { TextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/toast';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { PostThumbnail } from '../../components/post/PostThumbnail';
import { LIMITS } from '../../config/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { spacing } from '../../styles/tokens';
import { countGraphemes } from '../../utils/text';
import { VisibilityField } from './components/VisibilityField';

export function EditPostScreen({ route }: RootScreenProps<'EditPost'>) {
  const query = usePost(route.params.postId);
  return (
    <QueryScreen query={query} header={<EditPostHeader />}>
      {post => <EditPostForm post={post} />}
    </QueryScreen>
  );
}

function EditPostHeader() {
  const { t } = useTranslation();
  return <Header title={t('posts.edit.title')} leading="close" />;
}

function EditPostForm({ post }: { post: Post }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const update = useUpdatePost(post.id);
  // Only what the user changed is sent, so a stale copy of the other field overwrites nothing.
  const [changes, setChanges] = useState<
    Partial<Pick<Post, 'caption' | 'visibility'>>
  >({});
  const { caption, visibility } = { ...post, ...changes };
  const hasChanges = caption !== post.caption || visibility !== post.visibility;
  const allowLeaving = useDiscardGuard(hasChanges);

  function saveChanges() {
    update.mutate(changes, {
      onSuccess: () => {
        showToast(t('posts.edit.done'));
        allowLeaving();
        closeScreen();
      },
    });
  }

  return (
    <FormScreen
      header={<EditPostHeader />}
      footer={
        <FormFooter
          error={update.error}
          label={t('common.save')}
          isLoading={update.isPending}
          isDisabled={countGraphemes(caption) > LIMITS.maxCaptionLength}
          onPress={hasChanges ? saveChanges : () => closeScreen()}
        />
      }
    >
      <View style={styles.media}>
        <PostThumbnail post={post} hasMarks={false} style={styles.thumbnail} />
        <View style={styles.mediaText}>
          <AppText variant="label">{t('posts.edit.fixedTitle')}</AppText>
          <AppText variant="metadata">{t('posts.edit.fixedMessage')}</AppText>
        </View>
      </View>
      <TextField
        multiline
        label={t('posts.edit.caption')}
        value={caption}
        maxGraphemes={LIMITS.maxCaptionLength}
        onChangeText={text => setChanges({ ...changes, caption: text })}
      />
      <VisibilityField
        coordinate={post}
        value={visibility}
        onChange={value => setChanges({ ...changes, visibility: value })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  media: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 88, height: 88 },
  mediaText: { flex: 1, gap: spacing.xs },
});
