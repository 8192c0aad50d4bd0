export interface FieldProps {
  draftId: string;
  /** True while the draft is being verified or sent, when an edit could miss the post. */
  isLocked: boolean;
}
