import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { signOut } from "@/hooks/useSession";
import { amendSession, currentSession } from "@/lib/stores/session";

import { ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { addInvoicedCustomer } from "../support/invoices";
import { renderApp, withStandin } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const standin = withStandin();
beforeAll(() => standin.addZone());

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const pdfView = () => waitFor(() => screen.UNSAFE_getByType("Pdf"));

async function share(name) {
  shareAsync.mockClear();
  await press(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  return { uri, mimeType, text: await new File(uri).text() };
}

async function openIssuedInvoice() {
  const customer = await addInvoicedCustomer(standin, { legalName: "PEÑA & HIJOS" });
  const order = await customer.deliveredOrder({ taxProfileId: customer.taxProfile.id });
  await renderApp({ session: customer.session, path: "invoices" });
  fireEvent.press(await screen.findByText("Issued"));
  return order;
}

test("shows the PDF, shares both files, and leaves neither for the next account", async () => {
  const order = await openIssuedInvoice();
  const { uri } = (await pdfView()).props.source;
  expect(await share("Share PDF")).toEqual({
    uri,
    mimeType: "application/pdf",
    text: expect.stringMatching(/^%PDF-/),
  });
  const xml = await share("Share XML");
  expect(xml).toEqual({
    uri: expect.stringContaining(`/factura-${order.number}.xml`),
    mimeType: "application/xml",
    text: expect.stringContaining('Nombre="PEÑA &amp; HIJOS"'),
  });

  act(signOut);
  await screen.findByRole("button", { name: "Sign in" });
  expect([new File(uri).exists, new File(xml.uri).exists]).toEqual([false, false]);
});

test("renews a stale token to fetch a file", async () => {
  await openIssuedInvoice();
  await pdfView();
  const session = currentSession();
  await act(() => amendSession(session, { accessToken: "stale" }));

  expect((await share("Share XML")).text).toContain("cfdi:Comprobante");
  expect(currentSession().refreshToken).not.toBe(session.refreshToken);
});

test("says so when the PDF cannot be drawn", async () => {
  await openIssuedInvoice();
  fireEvent(await pdfView(), "error", new Error("Unreadable"));
  expect(await screen.findByText(/could not be shown here/)).toBeOnTheScreen();
});

test("a profile added while requesting is the one invoiced", async () => {
  const customer = await addInvoicedCustomer(standin);
  const order = await customer.deliveredOrder();
  await renderApp({ session: customer.session, path: `orders/${order.id}/invoice` });
  fireEvent.press(await screen.findByRole("radio", { name: /NEGOCIO DE MUESTRA/ }));
  await press("Add tax profile");

  fireEvent.changeText(await screen.findByLabelText("RFC"), "mues 800101 ab1");
  fireEvent.changeText(screen.getByLabelText("Legal name"), "Cliente de muestra");
  fireEvent.changeText(screen.getByLabelText("Postal code"), "76000");
  await press("Tax regime: Choose");
  fireEvent.press(await screen.findByRole("radio", { name: /605/ }));
  await press("Save");
  await press("Request invoice");

  await waitFor(async () =>
    expect((await customer.invoiceOf(order))?.taxData).toMatchObject({
      rfc: "MUES800101AB1",
      cfdiUse: "S01",
    }),
  );
});

test("the list of profiles shows an edit", async () => {
  const customer = await addInvoicedCustomer(standin);
  await renderApp({ session: customer.session, path: "tax-profiles" });
  fireEvent.press(await screen.findByText(SAMPLE_TAX_PROFILE.legalName));
  fireEvent.changeText(await screen.findByLabelText("Legal name"), "OTRO NOMBRE");
  await press("Save");

  expect(await screen.findByText("OTRO NOMBRE")).toBeOnTheScreen();
  expect((await ok(customer.get("/tax-profiles"))).items).toMatchObject([{ legalName: "OTRO NOMBRE" }]);
});
