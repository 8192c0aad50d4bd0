import { useDeviceStore } from '../device/deviceStore';
import type { DeviceActivity } from '../fakes/DeviceActivity';
import { Card } from './Card';
import { TextForm } from './TextForm';

interface ActivityCardProps {
  onOpenLink: (url: string) => void;
  onPressNotification: (url: string) => void;
}

function describeActivity(
  activity: DeviceActivity,
  { onOpenLink, onPressNotification }: ActivityCardProps,
): { title: string; detail: string; onPress?: () => void } {
  switch (activity.type) {
    case 'share':
      return {
        title: `Shared: ${activity.title}`,
        detail: activity.url,
        onPress: () => onOpenLink(activity.url),
      };
    case 'notification':
      return {
        title: activity.message.title,
        detail: activity.message.body,
        onPress: () => onPressNotification(activity.message.url),
      };
    case 'scheduledNotification':
      return {
        title: activity.message.title,
        detail: `Scheduled for ${new Date(activity.showAt).toLocaleString()}`,
        onPress: () => onPressNotification(activity.message.url),
      };
    case 'directions':
      return {
        title: `Directions to ${activity.name}`,
        detail: `${activity.lat}, ${activity.lng}`,
      };
    case 'url':
      return { title: 'Opened in the browser', detail: activity.url };
    case 'settings':
      return {
        title: 'Opened Settings',
        detail: 'Change the permission in this panel.',
      };
  }
}

export function ActivityCard(props: ActivityCardProps) {
  const activities = useDeviceStore(state => state.activities);
  const entries = activities
    .map(activity => describeActivity(activity, props))
    .reverse();

  return (
    <Card title="Links and notifications">
      <TextForm
        label="Deep link"
        placeholder="hereabouts://…"
        actionLabel="Open"
        onSubmit={url => {
          props.onOpenLink(url);
          return undefined;
        }}
      />
      {entries.length === 0 && (
        <p>
          Shares, directions and notifications appear here. Press one to open
          it.
        </p>
      )}
      <div className="list">
        {entries.map(({ title, detail, onPress }, index) => (
          <button key={index} disabled={!onPress} onClick={onPress}>
            <strong>{title}</strong>
            <small>{detail}</small>
          </button>
        ))}
      </div>
    </Card>
  );
}
