import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Takes a covered view out of the keyboard's tab order, on platforms that know the attribute. */
    inert?: boolean;
  }
}
