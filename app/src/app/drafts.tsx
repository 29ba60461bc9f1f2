export { DraftsScreen as default } from '@/features/drafts/drafts-screen';
