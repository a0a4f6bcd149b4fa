declare module 'react-native-web/dist/modules/useResponderEvents/ResponderSystem' {
  export function getResponderNode(): unknown;
}
