import type { MapPin } from '../../api/mapApi';
import { i18n } from '../../i18n';
import { getPostKindText } from '../post/postText';

export function getPinCount(pin: MapPin): number {
  return pin.type === 'event' ? pin.eventCount : pin.postCount;
}

/** "12 posts here", "2 live streams here" or "3 events here". */
export function getClusterTitle(pin: MapPin): string {
  return i18n.t(`map.cluster.${pin.type}`, { count: getPinCount(pin) });
}

function getSinglePinLabel(pin: MapPin): string {
  if (pin.type === 'event') {
    return i18n.t('map.pin.event', { title: pin.title });
  }
  const kind = getPostKindText({ kind: pin.kind, isLive: pin.type === 'live' });
  return i18n.t('map.pin.post', { kind });
}

/** The accessible name: "Photo pin", "Event pin: Kite day" or "12 posts here, Editor’s pick". */
export function getPinLabel(pin: MapPin): string {
  const label =
    getPinCount(pin) > 1 ? getClusterTitle(pin) : getSinglePinLabel(pin);
  return pin.type !== 'event' && pin.editorPick
    ? `${label}, ${i18n.t('common.post.pick')}`
    : label;
}
