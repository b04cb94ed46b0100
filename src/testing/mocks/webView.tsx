import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';

/** Renders a View with the WebView's props. Its `handle` prop records the calls made through `ref`. */
export function WebView({ref, ...props}: any) {
  const [handle] = useState(() => ({
    postMessage: jest.fn(),
    requestFocus: jest.fn(),
  }));
  useImperativeHandle(ref, () => handle);
  return <View {...props} handle={handle} />;
}
