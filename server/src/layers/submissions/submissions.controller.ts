import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Post as HttpPost,
  Query,
} from '@nestjs/common';

import { ViewerId } from '../../auth/session.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../../common/pagination.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import { type Post, postPageSchema } from '../../posts/posts.schemas.js';
import { DecisionsService } from './decisions.service.js';
import {
  type Decision,
  type DecisionResult,
  decisionResultSchema,
  decisionSchema,
  type QueueItem,
  queuePageSchema,
  type QueueQuery,
  queueQuerySchema,
  type Submission,
  type SubmissionCreation,
  submissionCreationSchema,
  type SubmissionList,
  submissionListSchema,
  type SubmissionParams,
  submissionParamsSchema,
  submissionSchema,
} from './submissions.schemas.js';
import { SubmissionsService } from './submissions.service.js';

@Controller()
export class SubmissionsController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly decisions: DecisionsService,
  ) {}

  @Get('layers/:id/posts')
  @Responds(postPageSchema)
  listApprovedPosts(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Post>> {
    return this.submissions.listApprovedPosts(id, viewerId, page);
  }

  @Get('posts/:id/layers')
  @Responds(submissionListSchema)
  listSubmissionsOfPost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<SubmissionList> {
    return this.submissions.listSubmissionsOfPost(id, viewerId);
  }

  @HttpPost('layers/:id/submissions')
  @Responds(submissionSchema, HttpStatus.CREATED)
  submitPost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: submissionCreationSchema }) { postId }: SubmissionCreation,
  ): Promise<Submission> {
    return this.submissions.submitPost(id, postId, viewerId);
  }

  @Delete('layers/:id/submissions/:postId')
  @RespondsNoContent()
  withdrawPost(
    @ViewerId() viewerId: string,
    @Param({ schema: submissionParamsSchema }) { id, postId }: SubmissionParams,
  ): Promise<void> {
    return this.submissions.withdrawPost(id, postId, viewerId);
  }

  @Get('layers/:id/submissions')
  @Responds(queuePageSchema)
  listQueue(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: queueQuerySchema }) query: QueueQuery,
  ): Promise<Page<QueueItem>> {
    return this.decisions.listQueue(id, viewerId, query);
  }

  @HttpPost('layers/:id/decisions')
  @Responds(decisionResultSchema)
  decideSubmissions(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: decisionSchema }) decision: Decision,
  ): Promise<DecisionResult> {
    return this.decisions.decideSubmissions(id, viewerId, decision);
  }
}
