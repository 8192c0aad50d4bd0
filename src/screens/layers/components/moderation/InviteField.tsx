import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  inviteModerator,
  useModeratorMutation,
} from '../../../../api/layerModeratorsApi';
import { findHandleProblem, normalizeHandle } from '../../../../auth/handle';
import { Button } from '../../../../components/common/Button';
import { TextField } from '../../../../components/common/TextField';
import { showToast } from '../../../../components/common/toast';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { spacing } from '../../../../styles/tokens';

export function InviteField({ layerId }: { layerId: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const handle = normalizeHandle(text);
  const invitation = useModeratorMutation(() =>
    inviteModerator(layerId, handle),
  );

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  function sendInvitation() {
    // The keyboard's Send key stays enabled when the button is not.
    if (handle === '' || invitation.isPending) {
      return;
    }
    if (findHandleProblem(handle)) {
      setError(t('layers.team.invalidHandle'));
      return;
    }
    invitation.mutate(undefined, {
      onSuccess: () => {
        changeText('');
        showToast(t('layers.team.invited', { handle }));
      },
      onError: cause => setError(getErrorMessage(cause)),
    });
  }

  return (
    <TextField
      icon="at"
      label={t('layers.team.inviteField')}
      placeholder={t('layers.team.invitePlaceholder')}
      hint={t('layers.team.inviteHint')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="send"
      value={text}
      error={error}
      onChangeText={changeText}
      onSubmitEditing={sendInvitation}
      trailing={
        <Button
          size="small"
          label={t('layers.team.invite')}
          isDisabled={handle === ''}
          isLoading={invitation.isPending}
          onPress={sendInvitation}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });
