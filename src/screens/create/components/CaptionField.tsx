import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/common/TextField';
import { LIMITS } from '../../../config/limits';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import type { FieldProps } from './FieldProps';

export function CaptionField({ draftId, isLocked }: FieldProps) {
  const { t } = useTranslation();
  const { store } = useDraftServices();
  const value = useDraftValue(draftId, draft => draft.caption);
  return (
    <TextField
      multiline
      isLabelHidden
      label={t('create.caption.label')}
      placeholder={t('create.caption.placeholder')}
      maxGraphemes={LIMITS.maxCaptionLength}
      readOnly={isLocked}
      value={value}
      onChangeText={caption => void store.updateDraft(draftId, { caption })}
    />
  );
}
