import { cssInterop } from 'nativewind';
import { TextInput, View } from 'react-native';

// In a browser only these of React Native's components take class names. nativewind's own list would load them all at start.
cssInterop(View, { className: 'style' });
cssInterop(TextInput, { className: 'style' });
