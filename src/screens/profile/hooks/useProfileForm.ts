import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '../../../api/meApi';
import { findHandleProblem, normalizeHandle } from '../../../auth/handle';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { showToast } from '../../../components/common/toast';
import { LIMITS } from '../../../config/limits';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { countGraphemes } from '../../../utils/text';

const FIELD_NAMES = ['displayName', 'handle', 'bio'] as const;

type ProfileFields = Record<(typeof FIELD_NAMES)[number], string>;

function isValidProfile({ displayName, handle, bio }: ProfileFields): boolean {
  return (
    findHandleProblem(handle) === null &&
    countGraphemes(displayName) <= LIMITS.maxDisplayNameLength &&
    countGraphemes(bio) <= LIMITS.maxBioLength
  );
}

export function useProfileForm() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const currentUser = useCurrentUser();
  const update = useUpdateMe();
  const [edits, setEdits] = useState<Partial<ProfileFields>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const values: ProfileFields = { ...currentUser, ...edits };
  const normalized = { ...values, handle: normalizeHandle(values.handle) };
  const changedNames = FIELD_NAMES.filter(
    name => normalized[name] !== currentUser[name],
  );
  const allowLeaving = useDiscardGuard(changedNames.length > 0);

  function setField(name: keyof ProfileFields, text: string) {
    setEdits(previous => ({ ...previous, [name]: text }));
    setIsSubmitted(false);
    if (update.isError) {
      update.reset();
    }
  }

  function saveProfile() {
    setIsSubmitted(true);
    if (!isValidProfile(normalized)) {
      return;
    }
    // Only changed fields are sent: an unset name reads as the handle, and must stay unset.
    const changes = Object.fromEntries(
      changedNames.map(name => [name, normalized[name]]),
    );
    update.mutate(changes, {
      onSuccess: () => {
        showToast(t('profile.edit.done'));
        allowLeaving();
        closeScreen();
      },
    });
  }

  return { values, changedNames, isSubmitted, update, setField, saveProfile };
}
