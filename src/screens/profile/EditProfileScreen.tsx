import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { HandleField } from '../../auth/HandleField';
import { Banner } from '../../components/common/Banner';
import { FormFooter } from '../../components/common/FormFooter';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { LIMITS } from '../../config/limits';
import { AvatarEditor } from './components/AvatarEditor';
import { useProfileForm } from './hooks/useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { values, changedNames, isSubmitted, update, setField, saveProfile } =
    useProfileForm();
  const isHandleChanged = changedNames.includes('handle');
  const isHandleTaken = hasErrorCode(update.error, 'handle_taken');

  return (
    <FormScreen
      header={<Header title={t('profile.edit.title')} leading="close" />}
      footer={
        <FormFooter
          error={isHandleTaken ? null : update.error}
          label={t('common.save')}
          isDisabled={changedNames.length === 0}
          isLoading={update.isPending}
          onPress={saveProfile}
        />
      }
    >
      <AvatarEditor />
      <TextField
        label={t('profile.edit.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        maxGraphemes={LIMITS.maxDisplayNameLength}
        value={values.displayName}
        onChangeText={text => setField('displayName', text)}
      />
      <HandleField
        checksAvailability={isHandleChanged}
        isSubmitted={isSubmitted}
        error={isHandleTaken ? t('errors.handle_taken') : null}
        value={values.handle}
        onChangeText={text => setField('handle', text)}
      />
      {isHandleChanged && (
        <Banner tone="warning" title={t('profile.edit.handleWarning')} />
      )}
      <TextField
        multiline
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        maxGraphemes={LIMITS.maxBioLength}
        value={values.bio}
        onChangeText={text => setField('bio', text)}
      />
    </FormScreen>
  );
}
