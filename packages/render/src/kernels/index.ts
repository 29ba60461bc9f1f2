export { openCompositor, type Compositor } from './compositor';
export type { YuvFrame } from './planes';
