import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/common/TextField';
import { LIMITS } from '../../../../config/limits';

interface RulesFieldProps {
  value: string;
  onChange: (rules: string) => void;
}

export function RulesField({ value, onChange }: RulesFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      numberOfLines={5}
      label={t('events.form.rules')}
      placeholder={t('events.form.rulesPlaceholder')}
      value={value}
      onChangeText={onChange}
      maxGraphemes={LIMITS.maxRulesLength}
    />
  );
}
