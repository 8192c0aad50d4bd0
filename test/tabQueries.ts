import { screen } from '@testing-library/react-native';

/** Jest runs as iOS, where a tab is a button named like "Saved, tab, 3 of 3". */
function buildTabFilter(label: string) {
  return { name: new RegExp(`^${label}(, \\d+)?, tab, `) };
}

export function getTab(label: string) {
  return screen.getByRole('button', buildTabFilter(label));
}

export function findTab(label: string) {
  return screen.findByRole('button', buildTabFilter(label));
}

export function queryTab(label: string) {
  return screen.queryByRole('button', buildTabFilter(label));
}
