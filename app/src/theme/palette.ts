export type Tone = 'neutral' | 'accent' | 'danger' | 'success' | 'warning';

export interface Palette {
  dark: boolean;
  /** Behind white: the header and filled buttons. */
  brand: string;
  brandDanger: string;
  brandSuccess: string;
  onBrand: string;
  ground: string;
  card: string;
  /** Inputs, tracks and placeholders. */
  well: string;
  line: string;
  /** The edge of a control. */
  outline: string;
  text: string;
  /** Text and icons. Each is legible on a card, the ground and its own wash. */
  ink: Record<Tone, string>;
  wash: Record<Tone, string>;
}

const brand = {
  brand: '#1976d2',
  brandDanger: '#c62828',
  brandSuccess: '#256d29',
  onBrand: '#ffffff',
};

export const lightPalette: Palette = {
  ...brand,
  dark: false,
  ground: '#f5f5f5',
  card: '#ffffff',
  well: '#f5f5f5',
  line: '#e0e0e0',
  outline: '#8f8f8f',
  text: '#212121',
  ink: {
    neutral: '#616161',
    accent: '#1565c0',
    danger: '#c62828',
    success: '#256d29',
    warning: '#9a4d00',
  },
  wash: {
    neutral: '#eeeeee',
    accent: '#e3f2fd',
    danger: '#ffebee',
    success: '#e8f5e9',
    warning: '#fff3e0',
  },
};

export const darkPalette: Palette = {
  ...brand,
  dark: true,
  ground: '#121212',
  card: '#1e1e1e',
  well: '#2c2c2c',
  line: '#383838',
  outline: '#7a7a7a',
  text: '#ececec',
  ink: {
    neutral: '#b0b0b0',
    accent: '#90caf9',
    danger: '#ff8a80',
    success: '#81c784',
    warning: '#ffb74d',
  },
  wash: {
    neutral: '#2c2c2c',
    accent: '#15304a',
    danger: '#3f1f1f',
    success: '#1b3320',
    warning: '#3a2a12',
  },
};
