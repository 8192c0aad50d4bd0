import escapeHtml from 'escape-html';

/** Markup that `html` has built, and so needs no further escaping. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type Interpolation = Html | Html[] | string | null | undefined | false;

function renderInterpolation(value: Interpolation): string {
  if (Array.isArray(value)) {
    return value.map(renderInterpolation).join('');
  }
  if (typeof value === 'string') {
    return escapeHtml(value);
  }
  return value ? value.markup : '';
}

/** A template tag that escapes every string, for element content and quoted attributes. */
export function html(
  literals: TemplateStringsArray,
  ...values: Interpolation[]
): Html {
  return new Html(
    String.raw({ raw: literals }, ...values.map(renderInterpolation)),
  );
}
