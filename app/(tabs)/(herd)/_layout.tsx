export { PageStack as default } from '@/components/navigators/PageStack';

export const unstable_settings = { anchor: 'categories/index' };
