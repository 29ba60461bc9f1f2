export { BlockedScreen as default } from '@/features/profile/blocked-screen';
