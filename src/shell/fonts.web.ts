import book from '@/assets/fonts/poppins-400.woff2';
import label from '@/assets/fonts/poppins-500.woff2';
import title from '@/assets/fonts/poppins-600.woff2';

export const fontFiles = { book, label, title };
