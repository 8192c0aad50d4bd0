import { i18n } from '../../i18n';

export function getSuggestedThemes(): readonly string[] {
  return i18n.t('layers.theme.suggestions', { returnObjects: true });
}

/** People type a tag with or without its `#`. */
export function normalizeTheme(text: string): string {
  return text.replace(/^[#\s]+/, '').trim();
}

export function isSameTheme(first: string, second: string): boolean {
  return (
    normalizeTheme(first).toLowerCase() === normalizeTheme(second).toLowerCase()
  );
}

export function removeDuplicateThemes(themes: string[]): string[] {
  return themes.filter(
    (theme, index) =>
      themes.findIndex(other => isSameTheme(other, theme)) === index,
  );
}
