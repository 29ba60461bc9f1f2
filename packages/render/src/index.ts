export { renderEdit } from './render-edit';
export * from './render-job';
export { RenderRefusal } from './render-refusal';
