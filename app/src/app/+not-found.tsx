export { UnknownPage as default } from '@/features/shell/dead-ends';
