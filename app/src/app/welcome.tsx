export { WelcomeScreen as default } from '@/features/session/welcome-screen';
