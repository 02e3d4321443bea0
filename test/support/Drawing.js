// Metro turns SVG files into components. Tests need only something that renders.
export { View as default } from 'react-native';
