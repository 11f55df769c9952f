import '../global.css';
// It must hear the browser's Back before the router does.
import '@/src/shell/host';

export { AppRoot as default } from '@/components/screens/frame/AppRoot';
export { ErrorScreen as ErrorBoundary } from '@/components/screens/frame/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };
