export { WatchScreen as default } from '@/features/feed/watch-screen';
