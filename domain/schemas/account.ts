import { z } from "zod";
import { problem } from "../messages";
import { readPhone } from "../phone";
import { emailInput, id, instant, lineInput } from "./common";

export const ROLES = ["customer", "agent"] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id,
  authSubject: z.string(),
  role: z.enum(ROLES),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string(),
  pointsBalance: z.number(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({ user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const passwordInput = z.string().refine((password) => {
  const characters = [...password].length;
  return characters >= 8 && characters <= 128;
}, problem("bad_password"));

export const registerInput = z.object({ email: emailInput, password: passwordInput });
export const loginInput = z.object({
  email: emailInput,
  password: z.string().min(1, problem("required")).max(1024),
});
export type Credentials = z.infer<typeof loginInput>;

export const refreshInput = z.object({
  refreshToken: z.string().max(200),
  retryKey: z.string().min(16).max(200).nullish().describe("Random, and stored before the request is sent"),
});
export type RefreshInput = z.infer<typeof refreshInput>;

const nameInput = lineInput(100);
const phoneInput = z
  .string()
  .max(40)
  .overwrite((typed) => readPhone(typed) ?? typed)
  .refine((phone) => readPhone(phone) !== null, problem("bad_phone"));

export const profileInput = z.object({ name: nameInput, phone: phoneInput });
/** Null is for what has not been given yet, so that a user can be sent back as it was read. */
export const profilePatch = z.object({ name: nameInput.nullish(), phone: phoneInput.nullish() });
export type ProfilePatch = z.infer<typeof profilePatch>;

export const isProfileComplete = (user: Pick<User, "name" | "phone">): boolean =>
  user.name !== null && user.phone !== null;

const typedPassword = loginInput.shape.password;

export const passwordChangeInput = z.object({ currentPassword: typedPassword, newPassword: passwordInput });
export type PasswordChange = z.infer<typeof passwordChangeInput>;

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 30;

export const resetRequestInput = z.object({ email: emailInput });

export const passwordResetInput = z.object({
  email: emailInput,
  code: z
    .string()
    .max(40)
    .overwrite((typed) => typed.normalize("NFKC").replace(/[\s.-]/g, ""))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), problem("bad_reset_code")),
  newPassword: passwordInput,
});
export type PasswordReset = z.infer<typeof passwordResetInput>;

export const resetCodeSchema = z.object({ code: z.string(), expiresAt: instant });
export type ResetCode = z.infer<typeof resetCodeSchema>;

export const agentInput = registerInput.extend({ name: nameInput });
export type AgentInput = z.infer<typeof agentInput>;
