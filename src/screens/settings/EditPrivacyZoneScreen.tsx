import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePrivacyZones, type PrivacyZone } from '../../api/privacyZonesApi';
import { FieldError } from '../../components/common/FieldError';
import { FormFooter } from '../../components/common/FormFooter';
import { IconButton } from '../../components/common/IconButton';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { LIMITS } from '../../config/limits';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { RadiusSlider } from './components/RadiusSlider';
import { ZoneEditorMap } from './components/ZoneEditorMap';
import { useZoneForm } from './hooks/useZoneForm';

export function EditPrivacyZoneScreen({
  route,
}: RootScreenProps<'EditPrivacyZone'>) {
  const query = usePrivacyZones();
  return (
    <QueryScreen query={query} header={<Header leading="close" />}>
      {zones => (
        <ZoneForm
          initialZone={zones.find(({ id }) => id === route.params?.zoneId)}
        />
      )}
    </QueryScreen>
  );
}

function ZoneForm({ initialZone }: { initialZone: PrivacyZone | undefined }) {
  const { t } = useTranslation();
  // Keeps the title and buttons unchanged while the screen leaves after a deletion.
  const [zone] = useState(initialZone);
  const form = useZoneForm(zone);
  const { name, center, radiusM } = form.values;

  return (
    <FormScreen
      header={
        <Header
          title={t(`settings.zones.${zone ? 'editTitle' : 'newTitle'}`)}
          leading="close"
          trailing={
            zone && (
              <IconButton
                icon="trash-outline"
                color="dangerText"
                label={t('settings.zones.delete')}
                onPress={() => form.deleteZone(zone)}
              />
            )
          }
        />
      }
      footer={
        <FormFooter
          error={form.saveError}
          label={t('settings.zones.save')}
          isLoading={form.isSaving}
          onPress={form.saveZone}
        />
      }
    >
      <TextField
        label={t('settings.zones.name')}
        placeholder={t('settings.zones.namePlaceholder')}
        maxGraphemes={LIMITS.maxPrivacyZoneNameLength}
        error={form.nameError}
        value={name}
        onChangeText={text => form.setValues({ name: text })}
      />
      <View style={styles.map}>
        <ZoneEditorMap
          center={center}
          radiusM={radiusM}
          onMove={({ lat, lng }) => form.setValues({ center: { lat, lng } })}
        />
        {form.centerError && <FieldError message={form.centerError} />}
      </View>
      <RadiusSlider
        radiusM={radiusM}
        onChange={value => form.setValues({ radiusM: value })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 240, gap: spacing.sm },
});
