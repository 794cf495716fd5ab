export { ArrowScreen as default } from '@/screens/arrow/ArrowScreen';
