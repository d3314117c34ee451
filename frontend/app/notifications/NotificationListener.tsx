/** Mounted for as long as a customer is signed in, inside the navigation container. */
export function NotificationListener() {
  return null;
}
