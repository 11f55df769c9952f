import book from '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf';
import label from '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf';
import title from '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf';

export const fontFiles = { book, label, title };
