import type { EventDetails, EventState } from '../events/events.schemas.js';
import type { Post } from '../posts/posts.schemas.js';
import type { UserSummary } from '../users/users.schemas.js';
import { type Html, html } from './html.js';
import type { PageContent } from './page-layout.js';

const POST_KIND_LABELS: Record<Post['kind'], string> = {
  photo: 'Photo',
  voice: 'Voice note',
  video: 'Video',
  live: 'Live stream',
};

const EVENT_STATE_LABELS: Record<EventState, string> = {
  upcoming: 'Upcoming',
  ongoing: 'Happening now',
  ended: 'Ended',
  cancelled: 'Cancelled',
};

/** One page for whatever is missing or restricted, so that it reveals nothing. */
export const UNAVAILABLE_CONTENT: PageContent = {
  title: 'Shared with you',
  description: 'Open this link in the Hereabouts app.',
  body: html`<section>
    <h1>Open this link in Hereabouts</h1>
    <p>
      Only public things show up here. If this was shared with you privately,
      you can see it in the app. It may also have been removed.
    </p>
  </section>`,
};

function renderText(text: string): Html {
  return html`${text && html`<p class="text">${text}</p>`}`;
}

function renderDetails(details: Record<string, string | null>): Html {
  const rows = Object.entries(details)
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl>${rows}</dl>`;
}

function getPostTitle({ kind, author }: Post): string {
  return `${POST_KIND_LABELS[kind]} by @${author.handle}`;
}

function renderPostGrid(posts: Post[]): Html {
  const tiles = posts.map(
    post =>
      html`<a href="/p/${post.id}"
        ><img
          src="${post.thumbUrl}"
          alt="${post.caption || getPostTitle(post)}"
      /></a>`,
  );
  return html`${tiles.length > 0 && html`<div class="grid">${tiles}</div>`}`;
}

function renderPostMedia(post: Post): Html {
  if (post.kind === 'photo') {
    return html`<img
      class="media"
      src="${post.mediaUrl}"
      alt="${getPostTitle(post)}"
    />`;
  }
  if (post.kind === 'voice') {
    return html`<section>
      <audio controls src="${post.mediaUrl}"></audio>
    </section>`;
  }
  return post.isLive
    ? html``
    : html`<video
        class="media"
        controls
        playsinline
        preload="none"
        poster="${post.thumbUrl}"
        src="${post.mediaUrl}"
      ></video>`;
}

export function buildPostContent(post: Post): PageContent {
  const title = getPostTitle(post);
  return {
    title,
    description:
      post.caption || (post.placeName ?? 'Pinned where it happened.'),
    imageUrl: post.thumbUrl,
    body: html`${renderPostMedia(post)}
      <section>
        ${post.isLive ? html`<p class="badge live">Live now</p>` : html`<p class="badge verified">Verified location</p>`}
        <h1>${title}</h1>
        ${renderText(post.caption)}
        ${post.placeName && renderDetails({ Where: post.placeName })}
      </section>`,
  };
}

function formatEventTime({ startAt, endAt, timeZone }: EventDetails): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'short',
  });
  return endAt
    ? formatter.formatRange(new Date(startAt), new Date(endAt))
    : formatter.format(new Date(startAt));
}

export function buildEventContent(
  event: EventDetails,
  posts: Post[],
): PageContent {
  const time = formatEventTime(event);
  const state = EVENT_STATE_LABELS[event.state];
  return {
    title: event.title,
    description: `${state} · ${time} · ${event.placeName}`,
    imageUrl: posts[0]?.thumbUrl,
    body: html`<section>
      <p class="badge ${event.state}">${state}</p>
      <h1>${event.title}</h1>
      ${renderText(event.description)}
      ${renderDetails({
        When: time,
        Where: event.placeName,
        Organizer: event.organizer && `@${event.organizer.handle}`,
      })}
      ${renderPostGrid(posts)}
    </section>`,
  };
}

export function buildLayerContent(
  layer: { name: string; type: 'thematic' | 'regional'; rules: string },
  posts: Post[],
): PageContent {
  return {
    title: layer.name,
    description: 'A Layer of posts on the Hereabouts map.',
    imageUrl: posts[0]?.thumbUrl,
    body: html`<section>
      <p class="badge">
        ${layer.type === 'regional' ? 'Regional Layer' : 'Thematic Layer'}
      </p>
      <h1>${layer.name}</h1>
      ${renderText(layer.rules)} ${renderPostGrid(posts)}
    </section>`,
  };
}

export function buildProfileContent(
  user: UserSummary & { bio: string },
  posts: Post[],
): PageContent {
  return {
    title: `${user.displayName} (@${user.handle})`,
    description: user.bio || `See what @${user.handle} has pinned on the map.`,
    imageUrl: user.avatarUrl ?? posts[0]?.thumbUrl,
    body: html`<section>
      ${user.avatarUrl && html`<img class="avatar" src="${user.avatarUrl}" alt="" />`}
      <div>
        <h1>${user.displayName}</h1>
        <p class="muted">@${user.handle}</p>
      </div>
      ${renderText(user.bio)} ${renderPostGrid(posts)}
    </section>`,
  };
}
