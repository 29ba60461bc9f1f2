export { EditPreview } from './edit-preview';
export { EditStill } from './edit-still';
export type { PreviewDraft } from './engine/scene';
export { useEditPlayer, type EditPlayer } from './use-edit-player';
