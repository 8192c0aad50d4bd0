import { useTranslation } from 'react-i18next';

import type { Visibility } from '../../api/types';

/** Says in words who sees a post and its exact spot. */
export function useVisibilityDescriptions(): Record<Visibility, string> {
  const { t } = useTranslation();
  return {
    public: t('create.visibility.public'),
    followers: t('create.visibility.followers'),
    private: t('create.visibility.private'),
  };
}
