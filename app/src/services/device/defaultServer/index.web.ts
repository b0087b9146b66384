export const defaultServer: string = window.location.origin;
