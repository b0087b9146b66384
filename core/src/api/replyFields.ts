import * as z from 'zod';
import {CURRENCIES} from '../money/currencies';

export const id = z.guid();
export const instant = z.iso.datetime();
export const day = z.iso.date();
export const amount = z.string().regex(/^-?\d+\.\d{3}$/);
export const currency = z.enum(CURRENCIES);
