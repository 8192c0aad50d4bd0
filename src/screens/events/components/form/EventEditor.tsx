import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetails } from '../../../../api/eventsApi';
import { FormFooter } from '../../../../components/common/FormFooter';
import { ListRow } from '../../../../components/common/ListRow';
import { TextField } from '../../../../components/common/TextField';
import { visibilityIcons } from '../../../../components/common/VisibilityOptions';
import { VisibilitySheet } from '../../../../components/common/VisibilitySheet';
import { FormScreen } from '../../../../components/layout/FormScreen';
import { LIMITS } from '../../../../config/limits';
import { useEventForm } from '../../hooks/useEventForm';
import { RulesField } from './RulesField';
import { ScheduleFields } from './ScheduleFields';
import { VenueFields } from './VenueFields';

interface EventEditorProps {
  header: ReactNode;
  /** Omit it to create an event. */
  event?: EventDetails;
}

export function EventEditor({ header, event }: EventEditorProps) {
  const { t } = useTranslation();
  const form = useEventForm(event);
  const [isVisibilitySheetVisible, setIsVisibilitySheetVisible] =
    useState(false);
  const { values, errors, changeValues } = form;
  const visibilityDescriptions = t('events.form.visibility', {
    returnObjects: true,
  });

  return (
    <FormScreen
      header={header}
      footer={
        <FormFooter
          error={form.saveError}
          label={t(event ? 'events.form.save' : 'events.form.create')}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        value={values.title}
        onChangeText={title => changeValues({ title })}
        maxGraphemes={LIMITS.maxEventTitleLength}
        error={errors.title}
      />
      <TextField
        multiline
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        value={values.description}
        onChangeText={description => changeValues({ description })}
        maxGraphemes={LIMITS.maxEventDescriptionLength}
      />
      {form.isScheduleEditable && (
        <>
          <VenueFields form={form} />
          <ScheduleFields form={form} />
        </>
      )}
      <ListRow
        icon={visibilityIcons[values.visibility]}
        title={t(`common.visibility.${values.visibility}`)}
        description={visibilityDescriptions[values.visibility]}
        onPress={() => setIsVisibilitySheetVisible(true)}
      />
      <RulesField
        value={values.rules}
        onChange={rules => changeValues({ rules })}
      />
      <VisibilitySheet
        isVisible={isVisibilitySheetVisible}
        onClose={() => setIsVisibilitySheetVisible(false)}
        value={values.visibility}
        descriptions={visibilityDescriptions}
        onChange={visibility => changeValues({ visibility })}
      />
    </FormScreen>
  );
}
