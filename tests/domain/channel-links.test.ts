import { byUrgency, channelLink } from "@gas-delivery/domain/channel-links";
import fc from "fast-check";
import { expect, test } from "vitest";

const channel = (kind, value) => ({ kind, label: value, value });
const whatsapp = channel("whatsapp", "+525500000000");
const email = channel("email", "pedidos@example.com");
const message = { subject: "Pedido #7", lines: ["Hola.", "Peña & Niños #3 + 50%"] };

test("a phone line dials its digits, and never carries a message", () => {
  expect(channelLink(channel("phone", "+52 (800) 000-0000"), message)).toBe("tel:+528000000000");
});

test("WhatsApp opens the number without its plus sign, with the message written", () => {
  expect(channelLink(whatsapp)).toBe("https://wa.me/525500000000");
  expect(channelLink(whatsapp, message)).toBe(
    "https://wa.me/525500000000?text=Hola.%0APe%C3%B1a%20%26%20Ni%C3%B1os%20%233%20%2B%2050%25",
  );
});

test("e-mail gets a subject and a body, with spaces as %20 and lines ended by CRLF", () => {
  expect(channelLink(email)).toBe("mailto:pedidos@example.com");
  expect(channelLink(email, message)).toBe(
    "mailto:pedidos@example.com?subject=Pedido%20%237&body=Hola.%0D%0APe%C3%B1a%20%26%20Ni%C3%B1os%20%233%20%2B%2050%25",
  );
  expect(channelLink(channel("email", "gas+app@example.com"))).toBe("mailto:gas%2Bapp@example.com");
});

test("the web page is opened as configured, and is told nothing about the customer", () => {
  const url = "https://example.com/pedidos?de=app#inicio";
  expect(channelLink(channel("web", url), message)).toBe(url);
});

test("any text comes back whole, and adds no field to a link", () => {
  const text = fc.oneof(fc.string({ unit: "grapheme" }), fc.constant("&bcc=otro@example.com#?text="));
  fc.assert(
    fc.property(text, text, (subject, line) => {
      const fieldsOf = (each) => [...new URL(channelLink(each, { subject, lines: [line] })).searchParams];
      expect(fieldsOf(whatsapp)).toEqual([["text", line]]);
      expect(fieldsOf(email)).toEqual([
        ["subject", subject],
        ["body", line],
      ]);
    }),
    { seed: 1 },
  );
});

test("phone lines come first, in the operator's order", () => {
  const [web, main, second] = [
    channel("web", "https://example.com"),
    channel("phone", "2"),
    channel("phone", "1"),
  ];
  expect(byUrgency([web, email, main, whatsapp, second])).toEqual([main, second, whatsapp, email, web]);
});
