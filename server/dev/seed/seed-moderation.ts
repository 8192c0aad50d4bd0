import { HOUR_MS, MINUTE_MS } from '../../src/common/clock.js';
import { Database } from '../../src/database/database.js';
import { PicksService } from '../../src/moderation/picks/picks.service.js';
import { ReportDecisionsService } from '../../src/moderation/queue/report-decisions.service.js';
import type { ReportTarget } from '../../src/moderation/report-target.js';
import type { ReportReason } from '../../src/moderation/reports/reports.schemas.js';
import { ReportsService } from '../../src/moderation/reports/reports.service.js';
import { setEditorFlag } from '../../src/users/editor-flag.js';
import { getTestEmail, type TestHandle } from '../test-logins.js';
import { getPostByCaption } from './posts/seeded-posts.js';
import type { SeedContext } from './seed-context.js';

const PICKED_CAPTIONS = [
  'Boats are in for the night',
  'Worth every step',
  'Five minutes before sunrise',
  'New mural in the alley',
  'Ten minutes from the tram',
  'The larches have turned',
  'Last boat back',
];

type ReportRow = [reporter: TestHandle, reason: ReportReason, note?: string];

function getPostTarget(captionStart: string): ReportTarget {
  return { targetType: 'post', targetId: getPostByCaption(captionStart).id };
}

async function createReports(
  { app, clock, userIds }: SeedContext,
  target: ReportTarget,
  rows: ReportRow[],
): Promise<void> {
  for (const [reporter, reason, note] of rows) {
    clock.advanceBy(15 * MINUTE_MS);
    await app
      .get(ReportsService)
      .createReport({ ...target, reason, note }, userIds[reporter]);
  }
}

async function seedOpenReports(context: SeedContext): Promise<void> {
  await createReports(context, getPostTarget('The wires hum'), [
    ['earlybird', 'unsafe', 'You have to climb the fence to stand there.'],
    ['figtree', 'unsafe'],
    ['fogline', 'other', 'I think that path is closed.'],
  ]);
  await createReports(context, getPostTarget('The only others awake'), [
    ['wallflower', 'other', 'This looks straight into someone’s living room.'],
  ]);
  await createReports(
    context,
    { targetType: 'user', targetId: context.userIds.farafield },
    [['fogline', 'spam', 'Nobody travels this fast.']],
  );
}

export async function seedModeration(context: SeedContext): Promise<void> {
  const { app, clock, userIds } = context;
  await setEditorFlag(app.get(Database), getTestEmail('newsdesk'), true);

  clock.advanceBy(-4 * HOUR_MS);
  for (const caption of PICKED_CAPTIONS) {
    clock.advanceBy(10 * MINUTE_MS);
    await app
      .get(PicksService)
      .setPick(getPostByCaption(caption).id, true, userIds.newsdesk);
  }

  const dismissedTarget = getPostTarget('Lemonade stand');
  await createReports(context, dismissedTarget, [['highflyer', 'spam']]);
  await app
    .get(ReportDecisionsService)
    .dismissReports(dismissedTarget, userIds.newsdesk);

  await seedOpenReports(context);
}
