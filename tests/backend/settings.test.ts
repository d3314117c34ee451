import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { readDemoConfig } from "../../backend/app/config/demo";
import { productionVariables, readProductionConfig } from "../../backend/app/config/production";
import { CARD_SETTINGS, INVOICE_SETTINGS, REQUIRED_SETTINGS } from "../support/production-settings";

const read = (env) => readProductionConfig({ ...REQUIRED_SETTINGS, ...env });

function complaint(work) {
  try {
    work();
  } catch (error) {
    return error.message;
  }
  throw new Error("The settings were accepted");
}
const namesIn = (message) => [...message.matchAll(/^ {2}([A-Z_]+)/gm)].map(([, name]) => name);

describe("production", () => {
  test("with only what is required, it listens on loopback and offers no gateway and no sample account", () => {
    expect(read({})).toMatchObject({
      settings: { mode: "production", host: "127.0.0.1", port: 3000, rateLimits: true, demoSignIn: null },
      payment: null,
      stamping: null,
      mail: null,
    });
    expect(read({}).settings).toMatchObject({ trustedProxies: [], pointsExpiryMonths: null, issuer: null });
  });

  test("names every missing and bad setting at once, and a blank one is missing", () => {
    const message = complaint(() =>
      readProductionConfig({ DATABASE_URL: " ", PORT: "80a", SMTP_URL: "smtp://mail" }),
    );
    expect(namesIn(message)).toEqual([
      "DATABASE_URL",
      "BACKOFFICE_KEY",
      "PORT",
      "CONTACT_PHONE",
      "MAIL_FROM",
    ]);
  });

  test.each([
    ["BACKOFFICE_KEY", "standin"],
    ["BACKOFFICE_KEY", "z".repeat(64)],
    ["BACKOFFICE_KEY", "change-me-to-a-long-random-string-please"],
    ["BACKOFFICE_KEY", `${REQUIRED_SETTINGS.BACKOFFICE_KEY} ñ`],
    ["DATABASE_URL", "mysql://gas:hunter2@127.0.0.1/gas"],
    ["DATABASE_POOL_SIZE", "-4"],
    ["PORT", "65536"],
    ["LOG_LEVEL", "loud"],
    ["POINTS_EXPIRY_MONTHS", "1.5"],
    ["TRUSTED_PROXIES", "true"],
    ["TRUSTED_PROXIES", "10.0.0.1, 0.0.0.0/0"],
    ["PUBLIC_URL", "https://shop.example.com/gas"],
    ["PUBLIC_URL", "shop.example.com"],
    ["CONTACT_PHONE", "442 123"],
    ["CONTACT_WHATSAPP", "+1 555 000 0000"],
    ["CONTACT_EMAIL", "pedidos@"],
    ["CONTACT_WEB", "javascript:alert(1)"],
    ["CONTACT_WEB", "ventas@example.com"],
    ["PRIVACY_NOTICE_URL", "ftp://example.com/aviso"],
    ["PAYMENT_EVENT_SECRET", "guessable"],
    ["PAYMENT_GATEWAY_URL", "https://gas:hunter2@payments.invalid"],
    ["STAMPING_GATEWAY_URL", "https://stamping.invalid/v1?key=hunter2"],
    ["STAMPING_GATEWAY_URL", "stamping.invalid"],
    ["ISSUER_RFC", "AAA010101AA"],
    ["ISSUER_RFC", "XAXX010101000"],
    ["ISSUER_TAX_REGIME", "999"],
    ["ISSUER_TAX_REGIME", "612"],
    ["ISSUER_POSTAL_CODE", "7600"],
    ["ISSUER_TIME_ZONE", "Cancun"],
  ])("refuses %s=%s by name, without repeating the value", (name, value) => {
    const message = complaint(() => read({ ...CARD_SETTINGS, ...INVOICE_SETTINGS, [name]: value }));
    expect(namesIn(message)).toEqual([name]);
    expect(message).not.toContain(value);
  });

  const groups = [
    CARD_SETTINGS,
    INVOICE_SETTINGS,
    { SMTP_URL: "smtp://127.0.0.1:1", MAIL_FROM: "Gas <gas@example.com>" },
  ];
  test.each(groups.flatMap((group) => Object.keys(group).map((name) => [name, group])))(
    "a gateway that lacks %s is refused",
    (name, group) => {
      expect(read(group).settings.mode).toBe("production");
      expect(namesIn(complaint(() => read({ ...group, [name]: "" })))).toEqual([name]);
    },
  );

  test("channels are read as people write them", () => {
    const { settings } = read({
      CONTACT_PHONE: "(442) 000-0000, 01 800 000 0000",
      CONTACT_WHATSAPP: "+52 1 55 0000 0000",
      CONTACT_EMAIL: " Pedidos@Example.com ",
      CONTACT_WEB: "www.example.com/pedidos",
    });
    expect(settings.officialChannels).toEqual([
      { kind: "phone", label: "442 000 0000", value: "+524420000000" },
      { kind: "phone", label: "800 000 0000", value: "+528000000000" },
      { kind: "whatsapp", label: "55 0000 0000", value: "+525500000000" },
      { kind: "email", label: "pedidos@example.com", value: "pedidos@example.com" },
      { kind: "web", label: "example.com", value: "https://www.example.com/pedidos" },
    ]);
  });

  test("the optional settings arrive clean", () => {
    const config = read({
      ...INVOICE_SETTINGS,
      ISSUER_RFC: "aaa-010101-aaa",
      ISSUER_TIME_ZONE: "America/Cancun",
      PUBLIC_URL: "https://Gas.example.com/",
      TRUSTED_PROXIES: "loopback, 10.0.0.0/8",
      POINTS_EXPIRY_MONTHS: "12",
      DATABASE_POOL_SIZE: "25",
      LOG_LEVEL: "WARN",
    });
    expect(config).toMatchObject({ poolSize: 25, logLevel: "warn" });
    expect(config.settings).toMatchObject({
      issuer: { rfc: "AAA010101AAA", taxRegime: "601", timeZone: "America/Cancun" },
      publicUrl: "https://gas.example.com",
      trustedProxies: ["loopback", "10.0.0.0/8"],
      pointsExpiryMonths: 12,
    });
  });

  test.each([".env.example", "docs/configuration.md"])("%s lists every setting", (file) => {
    const text = readFileSync(file, "utf8");
    expect(Object.keys(productionVariables).filter((name) => !text.includes(name))).toEqual([]);
  });
});

describe("the demo", () => {
  test("needs nothing, and takes no database, key or gateway from a production shell", () => {
    const plain = readDemoConfig({});
    expect(plain).toMatchObject({ settings: { mode: "demo", host: "127.0.0.1" }, dispatchSeconds: 45 });
    const shell = {
      ...REQUIRED_SETTINGS,
      ...CARD_SETTINGS,
      ...INVOICE_SETTINGS,
      CONTACT_PHONE: "",
      PUBLIC_URL: "",
    };
    expect(readDemoConfig(shell)).toEqual(plain);
  });

  test("the operator's channels replace the samples, and are checked", () => {
    const { settings } = readDemoConfig({ CONTACT_PHONE: "4420000000" });
    expect(settings.officialChannels).toEqual([
      { kind: "phone", label: "442 000 0000", value: "+524420000000" },
    ]);
    expect(namesIn(complaint(() => readDemoConfig({ CONTACT_PHONE: "call us" })))).toEqual(["CONTACT_PHONE"]);
  });

  test("its dispatcher can be paced or switched off", () => {
    expect(readDemoConfig({ DEMO_DISPATCH_SECONDS: "5" }).dispatchSeconds).toBe(5);
    expect(readDemoConfig({ DEMO_DISPATCH: "off" }).dispatchSeconds).toBeNull();
  });
});
