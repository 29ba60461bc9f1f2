export { OwnProfileScreen as default } from '@/features/profile/own-profile-screen';
