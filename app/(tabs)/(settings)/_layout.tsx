export { TabStack as default } from '@/components/TabStack';

export const unstable_settings = { anchor: 'settings/index' };
