import { randomBytes } from "node:crypto";

const secret = () => randomBytes(32).toString("base64url");

/** The least that `gas-delivery serve` accepts. Tests that start it give their own DATABASE_URL. */
export const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://gas@database.invalid/gas",
  BACKOFFICE_KEY: secret(),
  CONTACT_PHONE: "800 000 0000",
};

export const CARD_SETTINGS = {
  PAYMENT_GATEWAY_URL: "https://payments.invalid",
  PAYMENT_GATEWAY_KEY: secret(),
  PAYMENT_EVENT_SECRET: secret(),
  PUBLIC_URL: "https://gas.example.com",
};

export const INVOICE_SETTINGS = {
  STAMPING_GATEWAY_URL: "https://stamping.invalid",
  STAMPING_GATEWAY_KEY: secret(),
  ISSUER_RFC: "AAA010101AAA",
  ISSUER_NAME: "GAS DE MUESTRA",
  ISSUER_TAX_REGIME: "601",
  ISSUER_POSTAL_CODE: "76000",
};
