import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from './Sheet';
import {
  VisibilityOptions,
  type VisibilityOptionsProps,
} from './VisibilityOptions';

export function VisibilitySheet({
  value,
  descriptions,
  onChange,
  ...sheetProps
}: SheetControlProps & VisibilityOptionsProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('common.visibility.title')}>
      <VisibilityOptions
        value={value}
        descriptions={descriptions}
        onChange={visibility => {
          sheetProps.onClose();
          onChange(visibility);
        }}
      />
    </Sheet>
  );
}
