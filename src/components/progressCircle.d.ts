declare module 'react-native-progress/Circle' {
  /** `Circle` without its `Animated` wrapper, which passes `collapsable` to the DOM in a browser. */
  export {Circle as ProgressCircle} from 'react-native-progress';
}
