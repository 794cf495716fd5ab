export { ReachScreen as default } from '@/screens/reach/ReachScreen';
