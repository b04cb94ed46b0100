import type {WebCrypto} from '@inkleaf/crypto/WebCrypto';
import {getRandomValues, subtle} from 'react-native-quick-crypto';

// The library types each result as a union over all algorithms, where the DOM has overloads.
export const webCrypto = {getRandomValues, subtle} as WebCrypto;
