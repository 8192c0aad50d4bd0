import { isSubmissionOpen, usePostSubmissions } from '../../api/layersApi';
import { SubmissionChip } from './SubmissionChip';

/** Renders one badge for each Layer of the post, as siblings, for a wrapping row. */
export function PostLayerChips({ postId }: { postId: string }) {
  const { data: submissions = [] } = usePostSubmissions(postId);
  return submissions
    .filter(isSubmissionOpen)
    .map(submission => (
      <SubmissionChip key={submission.layerId} submission={submission} />
    ));
}
