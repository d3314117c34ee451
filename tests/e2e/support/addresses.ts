export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
/** Screens under the top one stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function typeAddress(page, fields = {}) {
  const typed = {
    Street: "Hidalgo",
    "Exterior number": "12",
    Neighborhood: "Centro",
    "Postal code": "76000",
    City: "Querétaro",
    ...fields,
  };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
}

export const savedAddresses = async (customer) => (await customer.get("/addresses")).body.items;

/** A square zone a fifth of a degree wide. */
export function squareAround({ lat, lng }) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    type: "Polygon",
    coordinates: [corners.map(([east, north]) => [lng + east / 10, lat + north / 10])],
  };
}
