import { useLinkTo } from '@react-navigation/native';

/** Returns a function that opens an app path, such as the `link` of a notification. */
export function useOpenLink() {
  const linkTo = useLinkTo();
  return (link) => linkTo(`/${link}`);
}
