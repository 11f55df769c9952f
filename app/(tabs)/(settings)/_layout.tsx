export { PageStack as default } from '@/components/PageStack';

export const unstable_settings = { anchor: 'settings/index' };
