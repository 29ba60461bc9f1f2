export { ConnectScreen as default } from '@/features/session/connect-screen';
