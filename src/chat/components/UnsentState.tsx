import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { FieldError } from '../../components/common/FieldError';
import type { UnsentMessage } from '../chatDraftStore';

/** The line beneath a message that the server has not accepted yet. */
export function UnsentState({ state }: Pick<UnsentMessage, 'state'>) {
  const { t } = useTranslation();
  return state === 'failed' ? (
    <FieldError message={t('chat.message.failed')} />
  ) : (
    <AppText variant="metadata">{t('chat.message.sending')}</AppText>
  );
}
