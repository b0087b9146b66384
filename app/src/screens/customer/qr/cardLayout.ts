import type {Ref} from 'react';
import {lightPalette as paper} from '@/theme/palette';

export interface CardHandle {
  /** The picture as base64, or nothing if it could not be drawn. */
  png(): Promise<string | undefined>;
}

export interface CardWords {
  appName: string;
  name: string;
  hint: string;
}

/** What each platform's file takes. It shows nothing, and draws the card when asked. */
export interface CardProps extends CardWords {
  token: string;
  ref: Ref<CardHandle>;
}

/** Centred text, which wraps downwards from its first baseline. */
export interface CardLine {
  text: string;
  baseline: number;
  size: number;
  weight: '400' | '700';
  colour: string;
}

/** In pixels: 10 by 14 cm at 300 to the inch. */
export const CARD = {
  width: 1200,
  height: 1680,
  ground: paper.card,
  margin: 70,
  band: {height: 220, colour: paper.brand},
  code: {x: 100, y: 230, size: 1000},
};

export function cardLines({appName, name, hint}: CardWords): CardLine[] {
  // Small enough for the longest name to end above the hint.
  const size = Math.round(Math.min(96, Math.max(48, 1900 / name.length)));
  return [
    {
      text: appName,
      baseline: 136,
      size: 84,
      weight: '700',
      colour: paper.onBrand,
    },
    {text: name, baseline: 1320, size, weight: '700', colour: paper.text},
    {
      text: hint,
      baseline: 1590,
      size: 48,
      weight: '400',
      colour: paper.ink.neutral,
    },
  ];
}
