// One web chunk for both: the chat code that they share would otherwise load with the sign-in form.
export { ConsoleScreen } from "../console/ConsoleScreen";
export { SignedInApp } from "./SignedInApp";
