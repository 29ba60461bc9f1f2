export * from './overlays';
export * from './picture';
