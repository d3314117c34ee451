import {
  type Credentials,
  type PasswordChange,
  type PasswordReset,
  type ProfilePatch,
  type RefreshInput,
  sessionSchema,
  userSchema,
} from "@gas-delivery/domain/schemas/account";

import { api } from "./client";

export const register = (body: Credentials) =>
  api.post("/auth/register", sessionSchema, { body, anonymous: true });

export const logIn = (body: Credentials) => api.post("/auth/login", sessionSchema, { body, anonymous: true });

export const logOut = ({ refreshToken, retryKey }: RefreshInput) =>
  api.send("POST", "/auth/logout", { body: { refreshToken, retryKey }, anonymous: true });

export const changeProfile = (body: ProfilePatch) => api.patch("/account", userSchema, { body });

export const changePassword = (body: PasswordChange) => api.send("POST", "/account/password", { body });

export const requestResetCode = (email: string) =>
  api.send("POST", "/auth/forgot-password", { body: { email }, anonymous: true });

export const resetPassword = (body: PasswordReset) =>
  api.post("/auth/reset-password", sessionSchema, { body, anonymous: true });

export const deleteAccount = () => api.send("DELETE", "/account");
