import { hash, verify } from "@node-rs/argon2";
import { newSecret } from "../../lib/secrets";

// Keyboards encode "ñ" in two ways; both must be the same password.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"));

let decoy: Promise<string> | undefined;

/** With no hash it still takes as long, so that timing does not tell which e-mails have accounts. */
export async function passwordMatches(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  return verify(passwordHash ?? (await (decoy ??= hashPassword(newSecret()))), password.normalize("NFKC"));
}
