export {HEADINGS} from './headings';
export {findHeadings, splitLine, TOP_ROWS} from './layout';
export type {Cell, Grid} from './layout';
export * from './matches';
export * from './readRow';
export * from './readSheet';
export * from './review';
