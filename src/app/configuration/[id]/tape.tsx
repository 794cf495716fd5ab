export { TapeScreen as default } from '@/screens/tape/TapeScreen';
