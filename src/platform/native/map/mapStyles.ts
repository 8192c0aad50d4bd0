import type { MapStyleElement } from 'react-native-maps';

import { type Colors, darkColors, lightColors } from '../../../styles/colors';

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHiddenRule(
  featureType: string,
  elementType: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

function buildMapStyle(colors: Colors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.mapLand),
    createColorRule('all', 'labels.text.fill', colors.textMuted),
    createColorRule('all', 'labels.text.stroke', colors.mapLand),
    createColorRule('administrative', 'geometry.stroke', colors.borderStrong),
    createColorRule(
      'landscape.man_made',
      'geometry.stroke',
      colors.mapBuilding,
    ),
    createColorRule('poi', 'geometry', colors.mapBuilding),
    createColorRule('poi.park', 'geometry', colors.mapPark),
    createColorRule('road', 'geometry', colors.mapRoad),
    createColorRule('water', 'geometry', colors.mapWater),
    // Google's own pins would compete with the posts.
    createHiddenRule('all', 'labels.icon'),
    createHiddenRule('poi.business', 'all'),
    createHiddenRule('transit', 'all'),
  ];
}

export const MAP_STYLES = {
  light: buildMapStyle(lightColors),
  dark: buildMapStyle(darkColors),
};
