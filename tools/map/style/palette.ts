export type MapTheme = 'light' | 'dark';

const light = {
  land: '#f4f2ee',
  water: '#aad4ea',
  green: '#d3e8cd',
  sand: '#f3ecd9',
  civic: '#eeeadf',
  industry: '#ebeaea',
  building: '#e7e4de',
  buildingEdge: '#dad6ce',
  street: '#ffffff',
  streetEdge: '#d9d6cf',
  highway: '#fbe5ae',
  highwayEdge: '#e6c67e',
  runway: '#dddde2',
  placeName: '#33383d',
  areaName: '#5a6068',
  streetName: '#4d5258',
  landmarkName: '#55697d',
  houseNumber: '#6b675f',
  halo: '#ffffff',
};

export type Palette = typeof light;

const dark: Palette = {
  land: '#22262b',
  water: '#12293d',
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
