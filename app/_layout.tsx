import '../global.css';

export { AppRoot as default } from '@/components/screens/frame/AppRoot';
export { ErrorScreen as ErrorBoundary } from '@/components/screens/frame/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };
