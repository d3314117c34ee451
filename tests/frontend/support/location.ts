import * as Location from "expo-location";

/** These set what a mocked expo-location answers; the test file does the mocking. */
const permit = (status) =>
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status });
const positionAt = ({ lat, lng }, accuracy = 10) => ({ coords: { latitude: lat, longitude: lng, accuracy } });

export const denyLocation = () => permit("denied");

export function locateAt(pin, accuracy?) {
  permit("granted");
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(positionAt(pin, accuracy));
}

export function breakLocation() {
  permit("granted");
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error("Location services are off"));
}

/** The GPS stays silent until the returned function gives it a position. */
export function slowLocation() {
  permit("granted");
  let answer;
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise((resolve) => (answer = resolve)));
  return (pin) => answer(positionAt(pin));
}
