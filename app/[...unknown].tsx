export { UnknownLinkScreen as default } from '@/components/shell/DeadEnds';
