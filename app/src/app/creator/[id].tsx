export { CreatorScreen as default } from '@/features/profile/creator-screen';
