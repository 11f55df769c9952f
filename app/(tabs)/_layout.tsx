export { TabFrame as default } from '@/components/screens/frame/TabFrame';
