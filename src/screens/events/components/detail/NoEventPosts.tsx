import { useTranslation } from 'react-i18next';

import type { EventPostCategory } from '../../../../api/eventsApi';
import { Card } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';

export function NoEventPosts({
  category,
  isOpen,
}: {
  category: EventPostCategory;
  isOpen: boolean;
}) {
  const { t } = useTranslation();
  const text = t(`events.detail.empty.${category}`, { returnObjects: true });
  return (
    <Card>
      <EmptyState
        isCompact
        icon={category === 'posts' ? 'images-outline' : 'radio-outline'}
        tone="event"
        title={isOpen ? text.title : text.closedTitle}
        message={isOpen ? text.message : undefined}
      />
    </Card>
  );
}
