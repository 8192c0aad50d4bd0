import type { MapStyleElement } from 'react-native-maps';

const LIGHT_PALETTE = {
  land: '#F1ECE4',
  building: '#E9E3D9',
  park: '#D3E9C8',
  water: '#C5DFEE',
  road: '#FFFFFF',
  highway: '#FBE7D3',
  boundary: '#C9BFB1',
  label: '#6D6153',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  land: '#17181D',
  building: '#20232A',
  park: '#1B3122',
  water: '#101E2C',
  road: '#30343D',
  highway: '#41454F',
  boundary: '#4A505B',
  label: '#B3B9C4',
};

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

function buildMapStyle(palette: typeof LIGHT_PALETTE): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', palette.land),
    createColorRule('all', 'labels.text.fill', palette.label),
    createColorRule('all', 'labels.text.stroke', palette.land),
    createColorRule('administrative', 'geometry.stroke', palette.boundary),
    createColorRule('landscape.man_made', 'geometry.stroke', palette.building),
    createColorRule('poi', 'geometry', palette.building),
    createColorRule('poi.park', 'geometry', palette.park),
    createColorRule('road', 'geometry', palette.road),
    createColorRule('road.highway', 'geometry', palette.highway),
    createColorRule('water', 'geometry', palette.water),
    // Google's own pins would compete with the posts.
    createHiddenRule('all', 'labels.icon'),
    createHiddenRule('poi.business', 'all'),
    createHiddenRule('transit', 'all'),
  ];
}

export const MAP_STYLES = {
  light: buildMapStyle(LIGHT_PALETTE),
  dark: buildMapStyle(DARK_PALETTE),
};
