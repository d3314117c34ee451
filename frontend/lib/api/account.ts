import {
  type Credentials,
  type ProfilePatch,
  sessionSchema,
  userSchema,
} from "@gas-delivery/domain/schemas/account";

import { api } from "./client";

export const register = (body: Credentials) =>
  api.post("/auth/register", sessionSchema, { body, anonymous: true });

export const logIn = (body: Credentials) => api.post("/auth/login", sessionSchema, { body, anonymous: true });

export const logOut = (refreshToken: string) =>
  api.send("POST", "/auth/logout", { body: { refreshToken }, anonymous: true });

export const updateProfile = (body: ProfilePatch) => api.patch("/account", userSchema, { body });
