/** The three elements that cards and controls are made of. The web has lighter twins. */
export { Pressable, Text, View } from 'react-native';
