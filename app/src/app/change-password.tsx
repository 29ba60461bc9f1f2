export { ChangePasswordScreen as default } from '@/features/settings/change-password-screen';
