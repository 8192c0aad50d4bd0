import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { FollowRequestsRow } from '../../../components/people/FollowRequestsRow';
import { useDraftCount } from '../../../drafts/useDrafts';
import { joinMetadata } from '../../../utils/text';

export function OwnProfileActions({ requestCount }: { requestCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftCount = useDraftCount();
  return (
    <>
      <ButtonPair>
        <Button
          variant="soft"
          size="medium"
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          variant="soft"
          size="medium"
          icon="cloud-upload-outline"
          label={joinMetadata(
            t('profile.drafts'),
            draftCount > 0 && String(draftCount),
          )}
          onPress={() => navigation.navigate('Drafts')}
        />
      </ButtonPair>
      {requestCount > 0 && <FollowRequestsRow requestCount={requestCount} />}
    </>
  );
}
