export { showNotice as tellCreator } from '@/components/notice';
