// React Native's own URL accepts invalid input, and Hermes has no `crypto`.
import 'react-native-url-polyfill/auto';
import {install} from 'react-native-quick-crypto';

install();
