import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { showErrorToast } from '../../components/common/toast';
import { useLocationPermission } from '../../location/useLocationPermission';
import { HeroScreen } from './components/HeroScreen';
import { StepIntro } from './components/StepIntro';

export function LocationPromptScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { requestLocation } = useLocationPermission();
  const request = useMutation({
    mutationFn: requestLocation,
    onSuccess: onDone,
    onError: showErrorToast,
  });

  return (
    <HeroScreen centerpiece="user">
      <StepIntro
        title={t('auth.location.title')}
        message={t('auth.location.message')}
      />
      <View>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth.location.verifiedTitle')}
          description={t('auth.location.verifiedMessage')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('auth.location.privacyTitle')}
          description={t('auth.location.privacyMessage')}
        />
      </View>
      <Button
        label={t('auth.location.allow')}
        icon="navigate"
        isLoading={request.isPending}
        onPress={request.mutate}
      />
      <Button
        label={t('common.location.notNow')}
        variant="soft"
        onPress={onDone}
      />
    </HeroScreen>
  );
}
