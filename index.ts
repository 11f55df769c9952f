// In this order: the records are read while the router sets itself up.
import '@expo/metro-runtime';
import './src/shell/boot';
import 'expo-router/entry';
