export type MapTheme = 'light' | 'dark';

const light = {
  land: '#efede7',
  water: '#aad4ea',
  green: '#cbe4c3',
  sand: '#f1e8cf',
  civic: '#ebe5d4',
  industry: '#e7e6e6',
  building: '#e0dcd3',
  buildingEdge: '#d0cbc0',
  street: '#ffffff',
  streetEdge: '#cfcbc1',
  highway: '#fbe5ae',
  highwayEdge: '#e6c67e',
  runway: '#dddde2',
  placeName: '#33383d',
  areaName: '#5a6068',
  streetName: '#4d5258',
  landmarkName: '#55697d',
  houseNumber: '#5f5b53',
  halo: '#ffffff',
};

export type Palette = typeof light;

const dark: Palette = {
  land: '#22262b',
  water: '#173650',
  green: '#23352c',
  sand: '#2b2b29',
  civic: '#282b30',
  industry: '#26292e',
  building: '#2d3238',
  buildingEdge: '#363c43',
  street: '#444b54',
  streetEdge: '#1d2024',
  highway: '#6b6249',
  highwayEdge: '#1d2024',
  runway: '#383d45',
  placeName: '#e6e8eb',
  areaName: '#b4bbc4',
  streetName: '#d0d5db',
  landmarkName: '#9db6cf',
  houseNumber: '#9aa1aa',
  halo: '#1d2024',
};

export const PALETTES: Record<MapTheme, Palette> = {light, dark};
