import { useTranslation } from 'react-i18next';

import type { MapEvent } from '../../api/mapApi';
import type { Post } from '../../api/types';
import { EmptyState } from '../common/EmptyState';
import { PagedList, type PagedListProps } from '../common/PagedList';
import { PostRow } from '../post/PostRow';
import { MapEventRow } from './MapEventRow';

type MapListProps<Item> = Pick<PagedListProps<Item>, 'query'>;

export function MapPostList({ query }: MapListProps<Post>) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      getKey={post => post.id}
      renderItem={post => <PostRow post={post} />}
      emptyState={
        <EmptyState
          icon="images-outline"
          tone="neutral"
          title={t('map.list.noPosts')}
        />
      }
    />
  );
}

export function MapEventList({ query }: MapListProps<MapEvent>) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      getKey={event => event.id}
      renderItem={event => <MapEventRow event={event} />}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('map.list.noEvents')}
        />
      }
    />
  );
}
