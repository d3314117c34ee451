import type { Settings } from "./settings";

/** A company that plainly does not exist, for the demo and the stand-in server. */
export const sampleCompany = {
  companyName: "Gas de Muestra",
  officialChannels: [
    { kind: "phone", label: "800 000 0000", value: "+528000000000" },
    { kind: "whatsapp", label: "55 0000 0000", value: "+525500000000" },
    { kind: "email", label: "pedidos@example.com", value: "pedidos@example.com" },
    { kind: "web", label: "example.com", value: "https://example.com/pedidos" },
  ],
  privacyNoticeUrl: "https://example.com/aviso-de-privacidad",
  issuer: { rfc: "AAA010101AAA", name: "GAS DE MUESTRA", taxRegime: "601", postalCode: "76000" },
} satisfies Partial<Settings>;
