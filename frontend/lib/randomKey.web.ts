// A page served over plain HTTP has no `crypto.randomUUID`.
export { nanoid as randomKey } from "nanoid";
